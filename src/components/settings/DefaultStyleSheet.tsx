import type { ReactNode } from "react";

import { updateSettings } from "@/src/actions/updatePreferences";
import {
  DEFAULT_TRACK_STYLES,
  type SubtitleStyle,
} from "@/src/data/subtitleStyle";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import { useAction } from "@/src/hooks/useAction";
import { useSettings } from "@/src/hooks/useSettings";

import TrackStyleEditor from "../subtitles/TrackStyleEditor";
import BottomSheet from "../ui/BottomSheet";
import Button from "../ui/Button";

type Props = { onClose: () => void };

const DefaultStyleSheet = ({ onClose }: Props): ReactNode => {
  const settings = useSettings();
  const saveSettings = useAction(updateSettings);

  const saveStyle = (
    slot: TrackSlot,
    changes: Partial<SubtitleStyle>,
  ): Promise<void> =>
    saveSettings(({ defaultTrackStyles }) => ({
      defaultTrackStyles: {
        ...defaultTrackStyles,
        [slot]: { ...defaultTrackStyles[slot], ...changes },
      },
    }));

  return (
    <BottomSheet title="Default subtitle style" layout="form" onClose={onClose}>
      <TrackStyleEditor
        trackStyles={settings.defaultTrackStyles}
        onChange={saveStyle}
      />
      <Button
        label="Reset"
        variant="secondary"
        onPress={() =>
          saveSettings({ defaultTrackStyles: DEFAULT_TRACK_STYLES })
        }
      />
    </BottomSheet>
  );
};

export default DefaultStyleSheet;
