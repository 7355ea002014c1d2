import maxBy from "lodash/maxBy";

import type {
  AudioTrackProbe,
  Container,
  MediaProbe,
  VideoTrackProbe,
} from "./mediaProbe";

/** What a platform's player decodes. Codecs have FFmpeg's names. */
export type PlaybackCapabilities = {
  codecsByContainer: Partial<Record<Container, readonly string[]>>;
  tenBitCodecs: readonly string[];
  /** Tags that the player refuses although it decodes the codec. Remuxing replaces the tag. */
  unsupportedCodecTags: readonly string[];
};

/** Video is transcoded to 8-bit H.264, and audio to mono or stereo AAC. */
type TrackAction = "copy" | "transcode" | "discard";

type OutputContainer = "mp4" | "matroska";

export type ConversionPlan = {
  container: OutputContainer;
  videoAction: TrackAction;
  /** One action for each of the probe's `audioTracks`. */
  audioActions: TrackAction[];
};

/** Encoder delay and frame reordering stay below this. */
const MAX_DIRECT_START_MS = 200;

const canDecodeVideo = (
  { codec, pixelFormat }: VideoTrackProbe,
  container: Container,
  { codecsByContainer, tenBitCodecs }: PlaybackCapabilities,
): boolean =>
  Boolean(codecsByContainer[container]?.includes(codec)) &&
  (pixelFormat === "8-bit" ||
    (pixelFormat === "10-bit" && tenBitCodecs.includes(codec)));

const canPlayDirectly = (
  probe: MediaProbe,
  capabilities: PlaybackCapabilities,
): boolean => {
  const { container, videoTrack, audioTracks } = probe;
  const codecs = capabilities.codecsByContainer[container];
  if (!codecs || probe.needsRemux) return false;
  // Players estimate seek targets in such a file, so a repeated line would start seconds off.
  if (probe.isVariableBitrateMp3) return false;
  // A player counts positions from timestamp 0, whereas extracts count them from the first timestamp.
  if (probe.startMs > MAX_DIRECT_START_MS) return false;
  // Chromium skips a disabled track, so another language or silence would play as track 0.
  if (container === "mp4" && audioTracks[0]?.isDefault === false) return false;
  const canPlayVideo =
    !videoTrack ||
    (canDecodeVideo(videoTrack, container, capabilities) &&
      !capabilities.unsupportedCodecTags.includes(videoTrack.codecTag));
  return (
    canPlayVideo && audioTracks.every(({ codec }) => codecs.includes(codec))
  );
};

const planForContainer = (
  { videoTrack, audioTracks }: MediaProbe,
  container: OutputContainer,
  capabilities: PlaybackCapabilities,
): ConversionPlan => {
  const getVideoAction = (): TrackAction => {
    if (!videoTrack) return "discard";
    return videoTrack.hasPresentationTimestamps &&
      canDecodeVideo(videoTrack, container, capabilities)
      ? "copy"
      : "transcode";
  };
  const getAudioAction = (track: AudioTrackProbe): TrackAction => {
    // Without another track to play, the conversion has to fail rather than produce a silent film.
    if (track.channelCount === 0)
      return audioTracks.some(({ channelCount }) => channelCount > 0)
        ? "discard"
        : "transcode";
    return capabilities.codecsByContainer[container]?.includes(track.codec)
      ? "copy"
      : "transcode";
  };
  return {
    container,
    videoAction: getVideoAction(),
    audioActions: audioTracks.map(getAudioAction),
  };
};

/** Copying the video outweighs copying all audio tracks, because video transcodes far more slowly. */
const scoreCopiedTracks = ({
  videoAction,
  audioActions,
}: ConversionPlan): number =>
  (videoAction === "copy" ? audioActions.length + 1 : 0) +
  audioActions.filter((action) => action === "copy").length;

/** Returns the conversion that transcodes least and makes every track playable, or null when none is needed. */
export const planConversion = (
  probe: MediaProbe,
  capabilities: PlaybackCapabilities,
): ConversionPlan | null => {
  if (canPlayDirectly(probe, capabilities)) return null;
  const mp4Plan = planForContainer(probe, "mp4", capabilities);
  const matroskaPlan = planForContainer(probe, "matroska", capabilities);
  // Matroska needs the parameter sets before the first frame, which Android's encoders do not supply.
  if (matroskaPlan.videoAction === "transcode") return mp4Plan;
  return maxBy([mp4Plan, matroskaPlan], scoreCopiedTracks) ?? mp4Plan;
};

/** Plans a copy of a playable file whose only audio track is the one at `audioTrackIndex`. */
export const planAudioTrackCopy = (
  probe: MediaProbe,
  audioTrackIndex: number,
): ConversionPlan => ({
  container: probe.container === "mp4" ? "mp4" : "matroska",
  videoAction: probe.videoTrack ? "copy" : "discard",
  audioActions: probe.audioTracks.map((_track, index) =>
    index === audioTrackIndex ? "copy" : "discard",
  ),
});

/** AVPlayer selects its parser by file extension. */
export const getOutputExtension = (plan: ConversionPlan): string => {
  if (plan.container === "matroska") return "mkv";
  return plan.videoAction === "discard" ? "m4a" : "mp4";
};
