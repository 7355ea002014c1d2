import { listSavedFileUris } from "@/src/domain/saved/savedLineContent";

import type { AppContext } from "../appContext";
import { deletePrivateFiles } from "../library/mediaFiles";

export const deleteSavedLine = async (
  context: AppContext,
  id: string,
): Promise<void> => {
  const fileUris = await context.database.runTransaction((transaction) => {
    const line = transaction.getRecord("savedLines", id);
    transaction.deleteRecord("savedLines", id);
    return line ? listSavedFileUris(line) : [];
  });
  await deletePrivateFiles(context, fileUris);
};
