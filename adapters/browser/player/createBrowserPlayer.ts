import type {
  MediaInfo,
  Player,
  PlayerEvent,
  PlayerSource,
} from "@/src/services/player";

import { createElementTransport } from "./createElementTransport";
import { createVolumeControl } from "./createVolumeControl";
import { showMediaSession } from "./showMediaSession";

const readMediaInfo = (element: HTMLVideoElement): MediaInfo => {
  const { duration, seekable, videoWidth, videoHeight } = element;
  const hasDuration = Number.isFinite(duration);
  return {
    durationMs: hasDuration ? Math.round(duration * 1000) : 0,
    // For a server without Range support, the only seekable range is 0 to 0.
    isSeekable: hasDuration && seekable.length > 0 && seekable.end(0) > 0,
    aspectRatio: videoHeight > 0 ? videoWidth / videoHeight : null,
    canBoostVolume: element.crossOrigin !== null,
    audioTracks: [],
  };
};

const createVideoElement = (): HTMLVideoElement => {
  const element = document.createElement("video");
  element.playsInline = true;
  element.preload = "auto";
  element.crossOrigin = "anonymous";
  element.style.cssText = "position: absolute; width: 100%; height: 100%";
  return element;
};

/**
 * Plays through a video element of its own. The element of expo-video's web player belongs to
 * the view, so it would restart on every remount and could not play without a picture.
 */
export const createBrowserPlayer = (): Player => {
  const element = createVideoElement();
  const hiddenContainer = document.createElement("div");
  hiddenContainer.hidden = true;
  hiddenContainer.append(element);
  document.body.append(hiddenContainer);

  const volumeControl = createVolumeControl(element);
  const listenerController = new AbortController();
  const { signal } = listenerController;
  let source: PlayerSource | undefined;
  let listener: ((event: PlayerEvent) => void) | undefined;
  let reportedInfo: MediaInfo | undefined;
  let hideMediaSession: (() => void) | undefined;

  const emitEvent = (event: PlayerEvent): void => listener?.(event);

  const reportMediaInfo = (): void => {
    if (element.readyState === element.HAVE_NOTHING) return;
    reportedInfo = readMediaInfo(element);
    emitEvent({ type: "loaded", info: reportedInfo });
  };

  const reportBuffering = (): void =>
    emitEvent({
      type: "bufferingChanged",
      isBuffering:
        !element.paused && element.readyState < element.HAVE_FUTURE_DATA,
    });

  const handleError = (): void => {
    // A server without CORS headers fails the first load. Its media still plays, without boost.
    if (!reportedInfo && element.crossOrigin !== null) {
      element.crossOrigin = null;
      element.load();
      return;
    }
    const isDecodeError = element.error?.code === MediaError.MEDIA_ERR_DECODE;
    emitEvent({ type: "failed", isDecodeError });
  };

  for (const type of ["loadedmetadata", "durationchange", "resize", "canplay"])
    element.addEventListener(type, reportMediaInfo, { signal });
  for (const type of ["waiting", "playing", "pause"])
    element.addEventListener(type, reportBuffering, { signal });
  element.addEventListener("error", handleError, { signal });
  element.addEventListener("play", volumeControl.resumeOutput, { signal });

  return {
    ...createElementTransport(element, emitEvent, signal),
    surface: element,
    setVolume: (volume) =>
      volumeControl.setVolume(
        reportedInfo?.canBoostVolume ? volume : Math.min(volume, 1),
      ),
    loadSource(newSource, onEvent) {
      source = newSource;
      listener = onEvent;
      element.src = source.url;
    },
    setSpeed(speed) {
      element.playbackRate = speed;
    },
    setBackgroundPlayback(isEnabled) {
      hideMediaSession?.();
      hideMediaSession =
        isEnabled && source ? showMediaSession(element, source) : undefined;
    },
    release() {
      listenerController.abort();
      hideMediaSession?.();
      volumeControl.release();
      // Loading without a source closes the connection and frees the decoders.
      element.removeAttribute("src");
      element.load();
      hiddenContainer.remove();
    },
  };
};
