import type { ReactNode } from "react";

import type { TrackSlot } from "@/src/data/subtitleTrack";

import ListenFirstSheet from "./ListenFirstSheet";
import OffsetSheet from "./OffsetSheet";
import TrackSheet from "./TrackSheet";
import TrackStyleSheet from "./TrackStyleSheet";

export type TrackSetting = TrackSlot | "offset" | "style" | "listenFirst";

type Props = { setting: TrackSetting; mediaId: string; onClose: () => void };

/** The sheet that a row of TrackSettingRows opens. */
const TrackSettingSheet = ({ setting, ...sheetProps }: Props): ReactNode => {
  switch (setting) {
    case "a":
    case "b":
      return <TrackSheet slot={setting} {...sheetProps} />;
    case "offset":
      return <OffsetSheet {...sheetProps} />;
    case "style":
      return <TrackStyleSheet {...sheetProps} />;
    case "listenFirst":
      return <ListenFirstSheet {...sheetProps} />;
  }
};

export default TrackSettingSheet;
