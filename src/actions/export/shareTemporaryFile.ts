import { throwIfCancelled } from "@/src/domain/cancellation";
import { createAppUri } from "@/src/domain/files/appUri";

import type { AppContext } from "../appContext";
import { deletePrivateFiles } from "../library/mediaFiles";

type TemporaryFile = {
  fileName: string;
  mimeType: string;
  writeFile(uri: string): Promise<void>;
};

/** Writes a file, opens the share sheet for it unless `signal` was aborted, and deletes it. */
export const shareTemporaryFile = async (
  context: AppContext,
  { fileName, mimeType, writeFile }: TemporaryFile,
  signal: AbortSignal,
): Promise<void> => {
  const { sharing, system } = context.services;
  const uri = createAppUri("temporary", system.createId());
  try {
    await writeFile(uri);
    throwIfCancelled(signal);
    await sharing.shareFile({ uri, fileName, mimeType });
  } finally {
    await deletePrivateFiles(context, [uri]);
  }
};
