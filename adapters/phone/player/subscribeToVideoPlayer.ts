import type {
  SourceLoadEventPayload,
  VideoPlayer,
  VideoTrack,
} from "expo-video";
import { Platform } from "react-native";

import {
  languageTagSchema,
  UNDETERMINED_LANGUAGE,
} from "@/src/data/primitives";
import type { MediaInfo, PlayerEvent } from "@/src/services/player";

/** For HLS variants that declare no resolution. */
const DEFAULT_ASPECT_RATIO = 16 / 9;

/** expo-video exposes only the message of an error. These come from Media3's extractors and decoders. */
const DECODE_ERROR_PATTERN =
  /None of the available extractors|MediaCodec\w+Renderer/;

const HLS_URL_PATTERN = /\.m3u8($|[?#])/i;

const getAspectRatio = (track: VideoTrack | undefined): number | null => {
  if (!track) return null;
  const { width, height } = track.size;
  return width > 0 && height > 0 ? width / height : DEFAULT_ASPECT_RATIO;
};

const readMediaInfo = (
  { duration, isLive }: VideoPlayer,
  { availableAudioTracks, availableVideoTracks }: SourceLoadEventPayload,
  url: string,
): MediaInfo => {
  // An unknown duration is negative on Android.
  const hasDuration = !isLive && duration > 0;
  return {
    durationMs: hasDuration ? Math.round(duration * 1000) : 0,
    isSeekable: hasDuration,
    aspectRatio: getAspectRatio(availableVideoTracks[0]),
    // AVFoundation does not run audio taps on HLS.
    canBoostVolume: !(Platform.OS === "ios" && HLS_URL_PATTERN.test(url)),
    audioTracks: availableAudioTracks.map(({ language, name }) => ({
      // iOS reports locale identifiers such as `pt_BR`.
      language: languageTagSchema
        .catch(UNDETERMINED_LANGUAGE)
        .parse(language?.replaceAll("_", "-")),
      label: name ?? null,
    })),
  };
};

/** Translates the events of `videoPlayer`, which loads `url`. Returns a function that unsubscribes. */
export const subscribeToVideoPlayer = (
  videoPlayer: VideoPlayer,
  url: string,
  onEvent: (event: PlayerEvent) => void,
): (() => void) => {
  // The native property can be ahead of the event that is being handled.
  let status: VideoPlayer["status"] = "idle";
  let loadedSource: SourceLoadEventPayload | undefined;

  // Android emits sourceLoad before it knows the duration; iOS may emit it after readyToPlay.
  const reportMediaInfo = (): void => {
    if (loadedSource && status === "readyToPlay")
      onEvent({
        type: "loaded",
        info: readMediaInfo(videoPlayer, loadedSource, url),
      });
  };

  const subscriptions = [
    videoPlayer.addListener("sourceLoad", (payload) => {
      loadedSource = payload;
      reportMediaInfo();
    }),
    videoPlayer.addListener("statusChange", (payload) => {
      status = payload.status;
      if (status === "error") {
        const isDecodeError = DECODE_ERROR_PATTERN.test(
          payload.error?.message ?? "",
        );
        onEvent({ type: "failed", isDecodeError });
        return;
      }
      onEvent({ type: "bufferingChanged", isBuffering: status === "loading" });
      reportMediaInfo();
    }),
    videoPlayer.addListener("playingChange", ({ isPlaying }) => {
      // Both platforms report buffering as "not playing", after the status has become "loading".
      if (isPlaying || status !== "loading")
        onEvent({ type: "playingChanged", isPlaying });
    }),
    videoPlayer.addListener("timeUpdate", ({ currentTime }) =>
      onEvent({ type: "position", positionMs: currentTime * 1000 }),
    ),
    videoPlayer.addListener("playToEnd", () => {
      onEvent({ type: "position", positionMs: videoPlayer.currentTime * 1000 });
      onEvent({ type: "ended" });
    }),
  ];

  return () => subscriptions.forEach((subscription) => subscription.remove());
};
