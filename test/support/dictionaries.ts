import { randomUUID } from "node:crypto";

import { importDictionary } from "@/src/actions/dictionary/importDictionary";
import { lookUpWord, prepareLine } from "@/src/actions/dictionary/lookUpWord";
import { createAppUri } from "@/src/domain/files/appUri";

export const importArchive = async (context, archive: Uint8Array) => {
  const uri = createAppUri("temporary", `${randomUUID()}.zip`);
  await context.services.files.writeFile(uri, archive);
  await importDictionary(context, uri);
};

export const prepareTestLine = (context, line: string) =>
  prepareLine(context, line, context.database.listRecords("dictionaries"));

/** Looks up a word of `line` in every imported dictionary. */
export const lookUpEntries = async (context, line: string, wordIndex = 0) => {
  const preparedLine = await prepareTestLine(context, line);
  return lookUpWord(context, preparedLine, wordIndex).finally(
    preparedLine.close,
  );
};

export const lookUpHeadwords = async (context, line: string, wordIndex = 0) =>
  (await lookUpEntries(context, line, wordIndex)).map(
    ({ headword }) => headword,
  );
