import { type ReactNode, useEffect } from "react";

import {
  ANKI_EXPORT_TASK_KEY,
  exportToAnki,
} from "@/src/actions/saved/exportToAnki";
import type { SavedLine } from "@/src/data/savedLine";
import { formatLineCount } from "@/src/domain/saved/describeSavedLine";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useTask } from "@/src/hooks/useTask";

import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import BottomSheet from "../ui/BottomSheet";
import Button from "../ui/Button";
import TaskProgress from "../ui/TaskProgress";

type Props = {
  lines: readonly SavedLine[];
  /** True when `lines` are the results of a search. */
  isFiltered: boolean;
  onClose: () => void;
};

const AnkiExportSheet = ({ lines, isFiltered, onClose }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { isLocked } = usePremiumGate("lineSharing");
  const task = useTask(ANKI_EXPORT_TASK_KEY);
  const runExport = useAction(exportToAnki);
  const cancelTask = task?.cancelTask;

  // Closing the sheet cancels the export.
  useEffect(() => cancelTask, [cancelTask]);

  const exportLines = async (): Promise<void> => {
    if ((await runExport(lines)) !== undefined) onClose();
  };

  return (
    <BottomSheet title="Export to Anki" layout="form" onClose={onClose}>
      <AppText>
        Each {isFiltered ? "line that matches your search" : "saved line"}{" "}
        becomes a card with its translation, words and picture. Export again any
        time: Anki won’t add a card twice.
      </AppText>
      {isLocked ? (
        <Banner
          severity="info"
          icon="lock"
          message="Sound is included only with Premium."
          action={{
            label: "Get Premium",
            onPress: () =>
              navigation.navigate("Paywall", { feature: "lineSharing" }),
          }}
        />
      ) : (
        <Banner severity="info" icon="volume-up" message="Sound is included." />
      )}
      {task ? (
        <TaskProgress task={task} />
      ) : (
        <Button
          label={`Export ${formatLineCount(lines.length)}`}
          icon="share"
          onPress={exportLines}
        />
      )}
    </BottomSheet>
  );
};

export default AnkiExportSheet;
