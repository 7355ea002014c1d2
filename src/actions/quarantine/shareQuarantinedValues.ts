import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";

import type { QuarantinedValue } from "@/src/storage/quarantine";

import type { AppContext } from "../appContext";
import { shareTemporaryFile } from "../export/shareTemporaryFile";
import { runTask } from "../runTask";

/** Shares a JSON file that maps each quarantine key to its value, verbatim. */
export const shareQuarantinedValues = (
  context: AppContext,
  values: readonly QuarantinedValue[],
): Promise<void> => {
  const { files, system } = context.services;
  const content = {
    appVersion: system.appVersion,
    entries: Object.fromEntries(values.map(({ key, json }) => [key, json])),
  };
  const bytes = utf8fromStringLoose(JSON.stringify(content, null, 2));
  const file = {
    fileName: "Cuewren unreadable data.json",
    mimeType: "application/json",
    writeFile: (uri: string) => files.writeFile(uri, bytes),
  };
  return runTask(
    context,
    { key: "share-quarantine", label: "Preparing the file" },
    ({ signal }) => shareTemporaryFile(context, file, signal),
  );
};
