import type { ReactNode } from "react";

import { updateTrackStyle } from "@/src/actions/tracks/updateTrackStyle";
import { updatePlayerPrefs } from "@/src/actions/updatePreferences";
import { useTrackStyles } from "@/src/hooks/subtitles/useTrackStyles";
import { useAction } from "@/src/hooks/useAction";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";

import TrackStyleEditor from "../subtitles/TrackStyleEditor";
import BottomSheet from "../ui/BottomSheet";
import Button from "../ui/Button";

type Props = { mediaId: string; onClose: () => void };

const TrackStyleSheet = ({ mediaId, onClose }: Props): ReactNode => {
  const trackStyles = useTrackStyles(mediaId);
  const usesDefaultStyles = usePlayerPrefs(mediaId).trackStyles === null;
  const saveStyle = useAction(updateTrackStyle);
  const updatePrefs = useAction(updatePlayerPrefs);
  return (
    <BottomSheet title="Subtitle style" layout="form" onClose={onClose}>
      <TrackStyleEditor
        trackStyles={trackStyles}
        onChange={(slot, changes) => saveStyle(mediaId, slot, changes)}
      />
      <Button
        label="Use the default style"
        variant="secondary"
        disabled={usesDefaultStyles}
        onPress={() => updatePrefs(mediaId, { trackStyles: null })}
      />
    </BottomSheet>
  );
};

export default TrackStyleSheet;
