export const FILE_PATH_PREFIX = "/tv/file/";

/** What the service worker asks of the page. */
export type RangeRequest = { path: string; offset: number; length: number };

/** Null when the page serves no file at the requested path. */
export type RangeResponse = { bytes: Uint8Array; sizeBytes: number } | null;
