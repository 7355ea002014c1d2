import { MAX_TITLE_LENGTH } from "@/src/data/mediaItem";

import { createTitleFromFileName, getFileExtension } from "../library/fileName";

/** Common HTTP servers reject a longer request line. */
const MAX_ADDRESS_LENGTH = 8192;
/** Rejects inputs that the URL parser would repair silently, such as "http:film" and pasted lists. */
const HTTP_ADDRESS = /^https?:\/\/[^\s/\\]+(\/.*)?$/i;
const GENERIC_PLAYLIST_NAME =
  /^(index|master|playlist|manifest|prog_index)\.m3u8$/i;
const AUDIO_EXTENSIONS = [
  ".aac",
  ".flac",
  ".m4a",
  ".m4b",
  ".mp3",
  ".oga",
  ".ogg",
  ".opus",
  ".wav",
];

/** Returns the normalized URL of `address`, or null when it is not an http(s) address. */
export const parseStreamAddress = (address: string): string | null => {
  const trimmedAddress = address.trim();
  if (
    trimmedAddress.length > MAX_ADDRESS_LENGTH ||
    !HTTP_ADDRESS.test(trimmedAddress)
  )
    return null;
  try {
    const url = new URL(trimmedAddress);
    url.hash = "";
    return url.href;
  } catch {
    return null;
  }
};

const decodePath = (path: string): string => {
  try {
    return decodeURIComponent(path);
  } catch {
    // A valid URL may contain percent-escapes that are not UTF-8.
    return path;
  }
};

/** Names a stream after its file, the directory of a generically named playlist, or its host. */
export const createStreamTitle = (url: string): string => {
  const { hostname, pathname } = new URL(url);
  const fileName = pathname
    .split("/")
    .filter((segment) => segment !== "" && !GENERIC_PLAYLIST_NAME.test(segment))
    .pop();
  const title = fileName
    ? createTitleFromFileName(decodePath(fileName))
    : hostname;
  return title.slice(0, MAX_TITLE_LENGTH);
};

/** Returns the host and path of `url`, without the credentials and tokens that it may contain. */
export const formatStreamUrl = (url: string): string => {
  const { host, pathname } = new URL(url);
  return host + decodePath(pathname).replace(/\/$/, "");
};

export const isAudioUrl = (url: string): boolean =>
  AUDIO_EXTENSIONS.includes(getFileExtension(new URL(url).pathname));
