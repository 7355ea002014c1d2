import type { PhoneMessage } from "@/src/data/castProtocol";
import type { Cue, CueContent } from "@/src/data/cue";
import { TRACK_SLOTS } from "@/src/data/subtitleTrack";
import type { CastPresentation } from "@/src/domain/cast/castPresentation";

/** The TV derives a cue's identity fields from its index. */
const getCueContent = ({ id, trackId, index, ...content }: Cue): CueContent =>
  content;

/** Omits the cues that `previous` already carried, so a style or offset change is one small message. */
export const getPresentationMessages = (
  { tracks, settings }: CastPresentation,
  previous: CastPresentation | undefined,
): PhoneMessage[] => [
  ...TRACK_SLOTS.filter(
    (slot) => tracks[slot]?.cues !== previous?.tracks[slot]?.cues,
  ).map((slot): PhoneMessage => {
    const track = tracks[slot];
    return {
      type: "track",
      slot,
      track: track && {
        id: track.id,
        language: track.language,
        cues: track.cues.map(getCueContent),
      },
    };
  }),
  {
    type: "settings",
    settings,
    offsetsMs: { a: tracks.a?.offsetMs ?? 0, b: tracks.b?.offsetMs ?? 0 },
  },
];
