import { Buffer } from "buffer";
import once from "lodash/once";

import {
  CONTENT_FEATURES,
  SUBTITLE_MIME_TYPE,
  writeDidlLite,
} from "@/src/domain/dlna/didlLite";
import type { MediaFormat, Renderer } from "@/src/domain/dlna/renderer";
import type { ByteReader } from "@/src/domain/files/byteReader";
import { isRemoteUri } from "@/src/domain/media/remoteUri";
import type { CastRequest } from "@/src/services/caster";

import type { TransportSource } from "./createAvTransport";
import type { DlnaDependencies } from "./dlnaDependencies";
import { type ServedFile, startFileServer } from "./startFileServer";

/** Without it, a TV decodes subtitles in the legacy code page of its region. */
const BYTE_ORDER_MARK = "\uFEFF";

export type DlnaMedia = Pick<
  CastRequest,
  "uri" | "title" | "hasVideo" | "durationMs"
> &
  MediaFormat & {
    /** Empty when no subtitle file is sent. */
    srt: string;
  };

export type Publication = TransportSource & {
  hasServedSubtitles(): boolean;
  /** Ends the renderer's access. Further calls have no effect. */
  close(): void;
};

const createSubtitleFile = (srt: string, onRead: () => void): ServedFile => {
  const bytes = Buffer.from(BYTE_ORDER_MARK + srt);
  return {
    sizeBytes: bytes.length,
    headers: { "Content-Type": `${SUBTITLE_MIME_TYPE}; charset=utf-8` },
    async readBytes(offset, length) {
      onRead();
      return bytes.subarray(offset, offset + length);
    },
  };
};

const createMediaFile = (
  reader: ByteReader,
  mimeType: string,
  subtitleUrl: string | undefined,
): ServedFile => ({
  ...reader,
  headers: {
    "Content-Type": mimeType,
    "transferMode.dlna.org": "Streaming",
    "contentFeatures.dlna.org": CONTENT_FEATURES,
    ...(subtitleUrl && { "CaptionInfo.sec": subtitleUrl }),
  },
});

/** Serves `media` to `renderer` under a new random path. A renderer fetches a stream from its own URL. */
export const publishMedia = async (
  { sockets, files, createId }: DlnaDependencies,
  { localAddress, avTransport }: Renderer,
  media: DlnaMedia,
): Promise<Publication> => {
  const reader = isRemoteUri(media.uri)
    ? undefined
    : await files.openReader(media.uri);
  const clientAddress = new URL(avTransport.controlUrl).hostname;
  const server = await startFileServer(sockets, {
    localAddress,
    clientAddress,
  }).catch((error: unknown) => {
    reader?.close();
    throw error;
  });

  // Some TVs look for subtitles by replacing the media's extension.
  const basePath = `/${createId()}/media`;
  const mediaPath = basePath + media.extension;
  const subtitlePath = `${basePath}.srt`;
  const mediaUrl = reader ? server.origin + mediaPath : media.uri;
  const subtitleUrl = media.srt ? server.origin + subtitlePath : undefined;
  let hasServedSubtitles = false;
  if (reader)
    server.addFile(
      mediaPath,
      createMediaFile(reader, media.mimeType, subtitleUrl),
    );
  if (subtitleUrl)
    server.addFile(
      subtitlePath,
      createSubtitleFile(media.srt, () => {
        hasServedSubtitles = true;
      }),
    );

  return {
    url: mediaUrl,
    metadata: writeDidlLite({
      ...media,
      mediaUrl,
      subtitleUrl,
      sizeBytes: reader?.sizeBytes,
    }),
    hasServedSubtitles: () => hasServedSubtitles,
    close: once(() => {
      server.close();
      reader?.close();
    }),
  };
};
