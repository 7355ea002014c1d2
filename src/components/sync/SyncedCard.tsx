import type { ReactNode } from "react";

import { undoRevision } from "@/src/actions/sync/undoRevision";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import type { SyncFinding } from "@/src/domain/sync/describeSync";
import { describeTrack } from "@/src/domain/tracks/describeTrack";
import { useAction } from "@/src/hooks/useAction";

import FindingRow from "./FindingRow";
import Button from "../ui/Button";
import OutcomeCard from "../ui/OutcomeCard";

type Props = { revision: SubtitleTrack; findings: SyncFinding[] };

const SyncedCard = ({ revision, findings }: Props): ReactNode => {
  const undoSync = useAction(undoRevision);
  return (
    <OutcomeCard
      icon="check-circle"
      title="Subtitles synced"
      message={`Saved as ${describeTrack(revision).title}.`}
    >
      {findings.map((finding) => (
        <FindingRow key={finding.kind} finding={finding} />
      ))}
      <Button
        label="Undo"
        icon="undo"
        variant="secondary"
        onPress={() => undoSync(revision)}
      />
    </OutcomeCard>
  );
};

export default SyncedCard;
