import type { ReactNode } from "react";

import type { ReferenceKind } from "@/src/domain/sync/reference";

import AppText from "../ui/AppText";
import Button from "../ui/Button";
import OutcomeCard from "../ui/OutcomeCard";

const IN_SYNC_MESSAGES: Record<ReferenceKind, string> = {
  track:
    "The two tracks agree, so nothing was changed. If both are off, sync to the speech.",
  speech: "The lines start with the speech, so nothing was changed.",
};

const NO_MATCH_MESSAGES: Record<ReferenceKind, string> = {
  track:
    "Nothing was changed. One of the tracks may be for another film or episode, or too short to compare.",
  speech:
    "Nothing was changed. The subtitles may be for another film or episode, or there may be too little clear speech.",
};

type Props = {
  status: "alreadyInSync" | "noMatch";
  referenceKind: ReferenceKind;
  onDismiss: () => void;
};

const UnchangedCard = ({
  status,
  referenceKind,
  onDismiss,
}: Props): ReactNode => {
  const dismissButton = (
    <Button label="Try another way" variant="secondary" onPress={onDismiss} />
  );
  if (status === "alreadyInSync") {
    return (
      <OutcomeCard
        icon="check-circle"
        title="Already in sync"
        message={IN_SYNC_MESSAGES[referenceKind]}
      >
        {dismissButton}
      </OutcomeCard>
    );
  }
  return (
    <OutcomeCard
      icon="sync-problem"
      title="No confident match"
      message={NO_MATCH_MESSAGES[referenceKind]}
    >
      <AppText color="textSecondary">
        To do it yourself, pause just as someone starts to speak, open that line
        in the list and choose “This line starts now”.
      </AppText>
      {dismissButton}
    </OutcomeCard>
  );
};

export default UnchangedCard;
