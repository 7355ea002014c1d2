import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";

import { createAppUri } from "@/src/domain/files/appUri";
import type { QuarantinedValue } from "@/src/storage/quarantine";

import type { AppContext } from "../appContext";

/** Shares a JSON file that maps each quarantine key to its value, verbatim. */
export const shareQuarantinedValues = async (
  { services }: AppContext,
  values: readonly QuarantinedValue[],
): Promise<void> => {
  const { files, sharing, system } = services;
  const content = {
    appVersion: system.appVersion,
    entries: Object.fromEntries(values.map(({ key, json }) => [key, json])),
  };
  const uri = createAppUri("temporary", `${system.createId()}.json`);
  try {
    await files.writeFile(
      uri,
      utf8fromStringLoose(JSON.stringify(content, null, 2)),
    );
    await sharing.shareFile({
      uri,
      fileName: "Cuewren unreadable data.json",
      mimeType: "application/json",
    });
  } finally {
    await files.deleteFile(uri);
  }
};
