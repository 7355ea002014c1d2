import { waitForDelay } from "@/adapters/common/speech/waitForDelay";
import { throwIfCancelled } from "@/src/domain/cancellation";

/** TVs limit a SourceBuffer to a few tens of megabytes. */
const FORWARD_BUFFER_SECONDS = 15;
const BACKWARD_BUFFER_SECONDS = 30;
const BUFFER_CHECK_INTERVAL_MS = 250;

export type SegmentAppender = {
  appendSegment(bytes: Uint8Array): Promise<void>;
  /** Sets the timestamp of the first segment, for formats whose frames carry none. */
  setStartTime(seconds: number): void;
  /** Resolves when playback is close enough to `timestampSeconds` for it to be buffered. */
  waitForPlayhead(timestampSeconds: number): Promise<void>;
};

export const waitUntilIdle = async (buffer: SourceBuffer): Promise<void> => {
  while (buffer.updating) {
    await new Promise((resolve) =>
      buffer.addEventListener("updateend", resolve, { once: true }),
    );
  }
};

/** Its methods fail with CancellationError once `signal` is aborted. */
export const createSegmentAppender = (
  buffer: SourceBuffer,
  element: HTMLMediaElement,
  signal: AbortSignal,
): SegmentAppender => {
  const removePlayedMedia = (): void => {
    const endSeconds = element.currentTime - BACKWARD_BUFFER_SECONDS;
    if (buffer.buffered.length > 0 && buffer.buffered.start(0) < endSeconds)
      buffer.remove(0, endSeconds);
  };

  const appendSegment = async (bytes: Uint8Array): Promise<void> => {
    await waitUntilIdle(buffer);
    throwIfCancelled(signal);
    try {
      buffer.appendBuffer(bytes as Uint8Array<ArrayBuffer>);
    } catch (error) {
      if ((error as Error).name !== "QuotaExceededError") throw error;
      await waitForDelay(BUFFER_CHECK_INTERVAL_MS, signal);
      return appendSegment(bytes);
    }
    await waitUntilIdle(buffer);
    throwIfCancelled(signal);
    removePlayedMedia();
  };

  return {
    appendSegment,
    setStartTime(seconds) {
      throwIfCancelled(signal);
      buffer.timestampOffset = seconds;
    },
    async waitForPlayhead(timestampSeconds) {
      throwIfCancelled(signal);
      while (
        timestampSeconds > element.currentTime + FORWARD_BUFFER_SECONDS &&
        element.readyState >= element.HAVE_FUTURE_DATA
      )
        await waitForDelay(BUFFER_CHECK_INTERVAL_MS, signal);
    },
  };
};
