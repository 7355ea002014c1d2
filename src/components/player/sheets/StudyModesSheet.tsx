import type { ReactNode } from "react";

import { STUDY_MODES } from "@/src/hooks/player/useStudyMode";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";

import StudyModeRow from "./StudyModeRow";
import BottomSheet from "../../ui/BottomSheet";
import ListRow from "../../ui/ListRow";

type Props = {
  mediaId: string;
  onOpenRepeatOptions: () => void;
  onClose: () => void;
};

const StudyModesSheet = ({
  mediaId,
  onOpenRepeatOptions,
  onClose,
}: Props): ReactNode => {
  const { isLocked } = usePremiumGate("autoRepeat");
  return (
    <BottomSheet title="Auto modes" isLiveAdjustment onClose={onClose}>
      {STUDY_MODES.map(({ mode, label }) => (
        <StudyModeRow key={mode} mediaId={mediaId} mode={mode} label={label} />
      ))}
      {!isLocked && (
        <ListRow
          title="Repeat options"
          icon="chevron-right"
          onPress={onOpenRepeatOptions}
        />
      )}
    </BottomSheet>
  );
};

export default StudyModesSheet;
