import type { SavedLine } from "@/src/data/savedLine";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { createAppUri } from "@/src/domain/files/appUri";
import { getPremiumStatus } from "@/src/domain/premium/entitlement";
import { SINGLETON_ID } from "@/src/storage/tables";

import type { AppContext } from "../appContext";
import { deletePrivateFiles } from "../library/mediaFiles";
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
      const { services } = context;
      const uri = createAppUri(
        "temporary",
        `${services.system.createId()}.apkg`,
      );
      try {
        await writeAnkiPackage(
          services,
          applyAudioGate(context, lines),
          uri,
          controls,
        );
        throwIfCancelled(controls.signal);
        await services.sharing.shareFile({
          uri,
          fileName: "Cuewren.apkg",
          mimeType: "application/apkg",
        });
        return lines.length;
      } finally {
        await deletePrivateFiles(context, [uri]);
      }
    },
  );
