import mime from "mime";

import type { DeviceDescription } from "./deviceDescription";
import { findText, type XmlNode } from "./xml";
import { getFileExtension } from "../library/fileName";
import type { Container } from "../media/mediaProbe";

export type Renderer = DeviceDescription & {
  /** The MIME types that the renderer accepts. Empty when it does not list them. */
  mimeTypes: string[];
  /** The phone's address on the network that reaches the renderer. */
  localAddress: string;
};

/** `extension` includes its dot. */
export type MediaFormat = { extension: string; mimeType: string };

const SUBTITLE_MANUFACTURER = /\b(samsung|lg|xbmc|kodi)\b/i;
const SRT_MIME_TYPE = /\/(x-)?(srt|subrip)$/;
const SAMSUNG_MATROSKA_TYPE = "video/x-mkv";

const CONTAINER_EXTENSIONS: Partial<
  Record<Container, { video?: string; audio: string }>
> = {
  mp4: { video: ".mp4", audio: ".m4a" },
  matroska: { video: ".mkv", audio: ".mka" },
  ogg: { video: ".ogv", audio: ".ogg" },
  mp3: { audio: ".mp3" },
  flac: { audio: ".flac" },
  wav: { audio: ".wav" },
};

/** Takes the response to GetProtocolInfo, whose entries are `protocol:network:mimeType:details`. */
export const parseSinkMimeTypes = (protocolInfo: XmlNode): string[] =>
  findText(protocolInfo, "Sink")
    .toLowerCase()
    .split(",")
    .flatMap((entry) => entry.split(":")[2] ?? []);

/** False for a speaker. */
export const canShowVideo = ({ mimeTypes }: Renderer): boolean =>
  mimeTypes.length === 0 ||
  mimeTypes.some((type) => /^(video\/|\*)/.test(type));

export const isKnownToShowSubtitles = (renderer: Renderer): boolean =>
  SUBTITLE_MANUFACTURER.test(renderer.manufacturer) ||
  renderer.mimeTypes.some((type) => SRT_MIME_TYPE.test(type));

/** Uses `container`, then the extension in `uri`, and otherwise assumes MP4. */
export const chooseMediaFormat = (
  { mimeTypes }: Renderer,
  {
    uri,
    container,
    hasVideo,
  }: { uri: string; container: Container; hasVideo: boolean },
): MediaFormat => {
  const kind = hasVideo ? "video" : "audio";
  const extension =
    CONTAINER_EXTENSIONS[container]?.[kind] ??
    getFileExtension(uri.split(/[?#]/)[0]);
  if (extension === ".mkv" && mimeTypes.includes(SAMSUNG_MATROSKA_TYPE))
    return { extension, mimeType: SAMSUNG_MATROSKA_TYPE };
  const mimeType = mime.getType(extension) ?? "";
  return /^(video|audio)\/|mpegurl|dash/.test(mimeType)
    ? { extension, mimeType }
    : { extension: ".mp4", mimeType: `${kind}/mp4` };
};
