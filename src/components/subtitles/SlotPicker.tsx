import type { ReactNode } from "react";

import { TRACK_SLOTS, type TrackSlot } from "@/src/data/subtitleTrack";
import { SLOT_LABELS } from "@/src/domain/tracks/describeTrack";

import ChipGroup from "../ui/ChipGroup";

type Props = { slot: TrackSlot; onChange: (slot: TrackSlot) => void };

const SlotPicker = ({ slot, onChange }: Props): ReactNode => (
  <ChipGroup
    label="Track"
    options={TRACK_SLOTS.map((value) => ({ value, label: SLOT_LABELS[value] }))}
    value={slot}
    onChange={onChange}
  />
);

export default SlotPicker;
