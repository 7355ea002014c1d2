import type { ReactNode } from "react";

import type { SavedLine } from "@/src/data/savedLine";
import {
  describeNextReview,
  formatLineCount,
} from "@/src/domain/saved/describeSavedLine";
import { listDueLines } from "@/src/domain/saved/reviewQueue";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";

import Button from "../ui/Button";
import StatusView from "../ui/StatusView";

type Props = {
  lines: readonly SavedLine[];
  nowMs: number;
  reviewedCount: number;
  onResume: () => void;
};

/** Lines that become due wait for a tap, so that no sound starts unexpectedly. */
const ReviewFinished = ({
  lines,
  nowMs,
  reviewedCount,
  onResume,
}: Props): ReactNode => {
  const navigation = useAppNavigation();
  const dueCount = listDueLines(lines, nowMs).length;
  const summary =
    reviewedCount > 0
      ? `You reviewed ${formatLineCount(reviewedCount)}.\n`
      : "";
  const nextReview =
    dueCount > 0
      ? `${formatLineCount(dueCount)} due now`
      : describeNextReview(lines, nowMs);
  return (
    <StatusView
      icon="done-all"
      title={dueCount > 0 ? "Ready for more?" : "All caught up"}
      message={`${summary}${nextReview}.`}
    >
      {dueCount > 0 && <Button label="Continue" onPress={onResume} />}
      <Button
        label="Done"
        variant={dueCount > 0 ? "secondary" : "primary"}
        onPress={() => navigation.popTo("Saved")}
      />
    </StatusView>
  );
};

export default ReviewFinished;
