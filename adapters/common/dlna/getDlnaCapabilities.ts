import { canShowVideo, type Renderer } from "@/src/domain/dlna/renderer";
import type {
  CastCapabilities,
  CastLimitations,
  CastRequest,
} from "@/src/services/caster";

const PROTOCOL_LIMITATIONS: CastLimitations = {
  speed: "This TV's own player only plays at normal speed.",
  autoModes: "This TV's own player can't stop exactly at the end of a line.",
  style: "This TV draws the subtitles itself. Change their look in its menu.",
  listenFirst: "This TV's own player can't blur or hold back a line.",
};

const disableSubtitleFeatures = (reason: string): CastLimitations => ({
  ...PROTOCOL_LIMITATIONS,
  trackChoice: reason,
  offset: reason,
  style: reason,
});

export const getDlnaCapabilities = (
  renderer: Renderer,
  { durationMs }: CastRequest,
  isBurnedIn: boolean,
): CastCapabilities => {
  if (isBurnedIn)
    return {
      limitations: disableSubtitleFeatures(
        "The subtitles are part of the picture. Stop casting to change them.",
      ),
      canBurnSubtitles: false,
    };
  if (!canShowVideo(renderer))
    return {
      limitations: disableSubtitleFeatures("This device plays sound only."),
      canBurnSubtitles: false,
    };
  return {
    limitations: PROTOCOL_LIMITATIONS,
    canBurnSubtitles: durationMs > 0,
  };
};
