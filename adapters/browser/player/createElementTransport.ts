import type { TransportEvent } from "@/src/domain/playback/machineState";
import type { Transport } from "@/src/domain/playback/transport";

/** Controls `element` and reports its events to `onEvent` until `signal` is aborted. */
export const createElementTransport = (
  element: HTMLMediaElement,
  onEvent: (event: TransportEvent) => void,
  signal: AbortSignal,
): Transport => {
  let isOwnSeek = false;
  let hasCompletedSeek = false;
  let deferredPositionMs: number | null = null;

  const getPositionMs = (): number =>
    deferredPositionMs ?? element.currentTime * 1000;

  // Chromium reads a Matroska index once, during the first seek. If another seek aborts that read,
  // each later seek scans the file up to its target.
  const seekTo = (positionMs: number): void => {
    if (element.seeking && !hasCompletedSeek) {
      deferredPositionMs = positionMs;
      return;
    }
    deferredPositionMs = null;
    isOwnSeek = true;
    element.currentTime = positionMs / 1000;
  };

  const reportPosition = (): void =>
    onEvent({ type: "position", positionMs: getPositionMs() });

  // Events are queued, so the element's present state is reported instead of the event's type.
  const reportPlaying = (): void => {
    if (!signal.aborted && !element.ended)
      onEvent({ type: "playingChanged", isPlaying: !element.paused });
  };

  const listeners: Partial<Record<keyof HTMLMediaElementEventMap, () => void>> =
    {
      timeupdate: reportPosition,
      play: reportPlaying,
      pause: reportPlaying,
      seeking() {
        if (!isOwnSeek)
          onEvent({ type: "externalSeek", positionMs: getPositionMs() });
      },
      seeked() {
        if (element.seeking) return;
        isOwnSeek = false;
        hasCompletedSeek = true;
        if (deferredPositionMs !== null) seekTo(deferredPositionMs);
      },
      ended() {
        if (element.ended) onEvent({ type: "ended" });
      },
    };
  for (const [type, listener] of Object.entries(listeners))
    element.addEventListener(type, listener, { signal });

  return {
    getPositionMs,
    // The promise rejects when autoplay is blocked or a pause interrupts it.
    play: () => void element.play().catch(reportPlaying),
    pause: () => element.pause(),
    seekTo,
  };
};
