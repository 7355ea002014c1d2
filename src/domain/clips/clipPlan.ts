import mapValues from "lodash/mapValues";

import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import type { TrackStyles } from "@/src/data/subtitleStyle";
import { MEDIA_COLORS } from "@/src/theme/colors";

import { getClipFrameSize, getClipVideoBitrate } from "./clipFormat";
import { buildCaptions, type Caption } from "../captions/captionTimeline";
import type { CaptionAppearance } from "../captions/layOutCaption";
import type { MediaProbe } from "../media/mediaProbe";
import type { MediaRange } from "../playback/cueRange";
import type { SelectedTracks } from "../playback/loadedTrack";
import { getAudioStyles } from "../subtitle-layout/audioStyles";

type ClipContent = {
  probe: MediaProbe;
  /** Any non-empty range of the media, up to all of it. */
  range: MediaRange;
  audioTrackIndex: number;
  /** The tracks to burn in. Their offsets are applied. */
  tracks: SelectedTracks;
  trackStyles: TrackStyles;
};

/** Every decision about a clip's content, for either renderer. */
export type ClipPlan = CaptionAppearance & {
  range: MediaRange;
  /** Null for video without sound. */
  audioTrackIndex: number | null;
  /** The colour of the card that replaces the picture. Null for media with video. */
  cardColor: string | null;
  videoBitrate: number;
  captions: Caption[];
};

export const planClip = ({
  probe,
  range,
  audioTrackIndex,
  tracks,
  trackStyles,
}: ClipContent): ClipPlan => ({
  range,
  audioTrackIndex:
    probe.audioTracks.length > 0
      ? Math.min(audioTrackIndex, probe.audioTracks.length - 1)
      : null,
  cardColor: probe.hasVideo ? null : MEDIA_COLORS.audioBackdrop,
  frameSize: getClipFrameSize(probe),
  videoBitrate: getClipVideoBitrate(probe),
  trackStyles: probe.hasVideo ? trackStyles : getAudioStyles(trackStyles),
  languages: mapValues(
    tracks,
    (track) => track?.language ?? UNDETERMINED_LANGUAGE,
  ),
  captions: buildCaptions(tracks, range),
});
