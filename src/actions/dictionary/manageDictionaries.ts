import type { Dictionary } from "@/src/data/dictionary";

import type { AppContext } from "../appContext";

export const deleteDictionary = async (
  { database, services }: AppContext,
  { id, uri }: Dictionary,
): Promise<void> => {
  await database.runTransaction((transaction) =>
    transaction.deleteRecord("dictionaries", id),
  );
  await services.files.deleteFile(uri);
};

export const setDictionaryLanguage = (
  { database }: AppContext,
  id: string,
  language: string,
): Promise<void> =>
  database.runTransaction((transaction) =>
    transaction.updateRecord("dictionaries", id, { language }),
  );
