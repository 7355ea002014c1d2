import type { ReactNode } from "react";

import { type StudyMode, useStudyMode } from "@/src/hooks/player/useStudyMode";

import SwitchRow from "../../ui/SwitchRow";

type Props = { mediaId: string; mode: StudyMode; label: string };

const StudyModeRow = ({ mediaId, mode, label }: Props): ReactNode => {
  const { isEnabled, isLocked, toggleMode } = useStudyMode(mediaId, mode);
  return (
    <SwitchRow
      title={label}
      value={isEnabled}
      isLocked={isLocked}
      onChange={toggleMode}
    />
  );
};

export default StudyModeRow;
