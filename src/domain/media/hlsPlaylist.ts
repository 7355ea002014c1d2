const SIGNATURE = "#EXTM3U";
const URI_ATTRIBUTE = /\bURI="([^"]*)"/g;

export const isHlsPlaylist = (firstBytes: Uint8Array): boolean =>
  String.fromCharCode(...firstBytes.subarray(0, SIGNATURE.length)) ===
  SIGNATURE;

/** Calls `replaceUrl` with the absolute URL of each segment, key and variant in `playlist`. */
export const replacePlaylistUrls = (
  playlist: string,
  playlistUrl: string,
  replaceUrl: (url: string) => string,
): string => {
  const replaceReference = (reference: string): string =>
    replaceUrl(new URL(reference, playlistUrl).href);

  const replaceInLine = (line: string): string =>
    line.startsWith("#")
      ? line.replace(
          URI_ATTRIBUTE,
          (_attribute, reference) => `URI="${replaceReference(reference)}"`,
        )
      : replaceReference(line);

  return playlist.replace(/\S.*/g, replaceInLine);
};
