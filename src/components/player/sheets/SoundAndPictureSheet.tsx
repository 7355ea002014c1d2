import type { ReactNode } from "react";

import { ZOOM_RANGE } from "@/src/domain/player/gestures";
import { formatMultiplier, formatPercent } from "@/src/domain/text/formatRatio";
import { HAS_KEYBOARD_EVENTS } from "@/src/hooks/player/useShortcutListener";
import { useVolume } from "@/src/hooks/player/useVolume";

import Banner from "../../ui/Banner";
import BottomSheet from "../../ui/BottomSheet";
import Button from "../../ui/Button";
import SliderField from "../../ui/SliderField";
import type { PlayerPartProps } from "../playerPartProps";
import AudioTrackPicker from "./AudioTrackPicker";

const LEVEL_RANGE = { minimum: 0, maximum: 1, step: 0.05 };

type Props = PlayerPartProps & { onClose: () => void };

/** The button equivalents of the volume, brightness and zoom gestures. */
const SoundAndPictureSheet = ({
  session,
  mediaId,
  hasVideo,
  view,
  onClose,
}: Props): ReactNode => {
  const { volume, maximumVolume, setVolume } = useVolume(session);
  return (
    <BottomSheet
      title="Sound and picture"
      layout="form"
      isLiveAdjustment
      onClose={onClose}
    >
      <AudioTrackPicker session={session} mediaId={mediaId} />
      <SliderField
        label="Volume"
        value={volume}
        range={{ ...LEVEL_RANGE, maximum: maximumVolume }}
        formatValue={formatPercent}
        onDrag={setVolume}
        onChange={setVolume}
      />
      {maximumVolume === 1 && (
        <Banner
          severity="info"
          message="Volume above 100% isn't available for this media here."
        />
      )}
      <SliderField
        label="Brightness"
        value={view.brightness}
        range={LEVEL_RANGE}
        formatValue={formatPercent}
        onDrag={view.setBrightness}
        onChange={view.setBrightness}
      />
      {hasVideo && (
        <SliderField
          label="Zoom"
          value={view.zoom}
          range={ZOOM_RANGE}
          formatValue={formatMultiplier}
          onDrag={view.setZoom}
          onChange={view.setZoom}
        />
      )}
      <Button
        label="Sleep timer"
        icon="bedtime"
        variant="secondary"
        onPress={() => view.setSheetName("sleepTimer")}
      />
      {HAS_KEYBOARD_EVENTS && (
        <Button
          label="Keyboard shortcuts"
          icon="keyboard"
          variant="secondary"
          onPress={() => view.setSheetName("shortcuts")}
        />
      )}
    </BottomSheet>
  );
};

export default SoundAndPictureSheet;
