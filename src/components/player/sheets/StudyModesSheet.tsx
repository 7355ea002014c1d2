import type { ReactNode } from "react";

import { useStudyMode } from "@/src/hooks/player/useStudyMode";

import BottomSheet from "../../ui/BottomSheet";
import ListRow from "../../ui/ListRow";
import SwitchRow from "../../ui/SwitchRow";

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
  const autoPause = useStudyMode(mediaId, "autoPause");
  const autoSkip = useStudyMode(mediaId, "autoSkip");
  const autoRepeat = useStudyMode(mediaId, "autoRepeat");
  const rows = [
    { title: "Auto pause", mode: autoPause },
    { title: "Auto skip", mode: autoSkip },
    { title: "Auto repeat", mode: autoRepeat },
  ];

  return (
    <BottomSheet title="Auto modes" onClose={onClose}>
      {rows.map(({ title, mode }) => (
        <SwitchRow
          key={title}
          title={title}
          value={mode.isEnabled}
          isLocked={mode.isLocked}
          onChange={mode.toggleMode}
        />
      ))}
      {!autoRepeat.isLocked && (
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
