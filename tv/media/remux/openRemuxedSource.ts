import { throwIfCancelled } from "@/src/domain/cancellation";
import type { ByteReader } from "@/src/domain/files/byteReader";

import type { MediaLoaderContext } from "../mediaLoader";
import { chooseSegmentSource, type SegmentSource } from "./chooseSegmentSource";
import { createSegmentAppender, waitUntilIdle } from "./createSegmentAppender";
import { openRemoteInput } from "./openRemoteInput";

type Remux = MediaLoaderContext & {
  segmentSource: SegmentSource;
  mediaSource: MediaSource;
  buffer: SourceBuffer;
};

/** Replaces the buffered media with that from the element's position onwards. */
const fillBuffer = async (
  { element, segmentSource, mediaSource, buffer }: Remux,
  signal: AbortSignal,
): Promise<void> => {
  await waitUntilIdle(buffer);
  throwIfCancelled(signal);
  buffer.remove(0, Infinity);
  await waitUntilIdle(buffer);
  throwIfCancelled(signal);
  // Discards a segment of which the previous run appended only a part.
  buffer.abort();

  const appender = createSegmentAppender(buffer, element, signal);
  await segmentSource.writeSegments(element.currentTime, appender);
  await waitUntilIdle(buffer);
  throwIfCancelled(signal);
  mediaSource.endOfStream();
};

const isPositionBuffered = ({
  buffered,
  currentTime,
}: HTMLMediaElement): boolean =>
  buffered.length > 0 &&
  currentTime >= buffered.start(0) &&
  currentTime <= buffered.end(0);

/** Restarts the remux after each seek that leaves the buffered range. */
const followSeeks = (remux: Remux): void => {
  let controller = new AbortController();

  const restartFill = (): void => {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    fillBuffer(remux, signal).catch((error: unknown) => {
      if (!signal.aborted) remux.onError(error);
    });
  };

  remux.signal.addEventListener("abort", () => controller.abort());
  remux.element.addEventListener("seeking", () => {
    if (!isPositionBuffered(remux.element)) restartFill();
  });
  restartFill();
};

/** Returns the URL of a MediaSource that is fed with `file` around the element's position. */
export const openRemuxedSource = async (
  file: ByteReader,
  context: MediaLoaderContext,
): Promise<string> => {
  const input = openRemoteInput(file, context.onError);
  context.signal.addEventListener("abort", () => input.dispose());
  const [audioTrack] = await input.getAudioTracks();
  const videoTrack = await input.getPrimaryVideoTrack();
  const tracks = [videoTrack, audioTrack].filter((track) => !!track);
  const segmentSource = await chooseSegmentSource(file, tracks);
  const durationSeconds =
    (await input.getDurationFromMetadata()) ?? (await input.computeDuration());

  const mediaSource = new MediaSource();
  const handleSourceOpen = (): void => {
    mediaSource.duration = durationSeconds;
    const buffer = mediaSource.addSourceBuffer(segmentSource.mimeType);
    followSeeks({ ...context, segmentSource, mediaSource, buffer });
  };
  mediaSource.addEventListener("sourceopen", handleSourceOpen, { once: true });
  const url = URL.createObjectURL(mediaSource);
  context.signal.addEventListener("abort", () => URL.revokeObjectURL(url));
  return url;
};
