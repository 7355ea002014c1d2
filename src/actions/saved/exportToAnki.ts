import type { SavedLine } from "@/src/data/savedLine";
import { getPremiumStatus } from "@/src/domain/premium/entitlement";
import { SINGLETON_ID } from "@/src/storage/tables";

import type { AppContext } from "../appContext";
import { shareTemporaryFile } from "../export/shareTemporaryFile";
import { runTask } from "../runTask";
import { writeAnkiPackage } from "./writeAnkiPackage";

export const ANKI_EXPORT_TASK_KEY = "export-anki";

/** Audio leaves the app only for a premium learner. */
const applyAudioGate = (
  { database }: AppContext,
  lines: readonly SavedLine[],
): readonly SavedLine[] => {
  const entitlement = database.getRecord("entitlement", SINGLETON_ID);
  return getPremiumStatus(entitlement, Date.now()) === "active"
    ? lines
    : lines.map((line) => ({ ...line, audioUri: null }));
};

/** Shares `lines` as an Anki package, which is not kept. Returns the number of notes. */
export const exportToAnki = (
  context: AppContext,
  lines: readonly SavedLine[],
): Promise<number> =>
  runTask(
    context,
    { key: ANKI_EXPORT_TASK_KEY, label: "Preparing your deck" },
    async (controls) => {
      const exportedLines = applyAudioGate(context, lines);
      await shareTemporaryFile(
        context,
        {
          fileName: "Cuewren.apkg",
          mimeType: "application/apkg",
          writeFile: (uri) =>
            writeAnkiPackage(context.services, exportedLines, uri, controls),
        },
        controls.signal,
      );
      return lines.length;
    },
  );
