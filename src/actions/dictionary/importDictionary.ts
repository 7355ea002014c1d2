import type { Dictionary } from "@/src/data/dictionary";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { openYomitanArchive } from "@/src/domain/dictionary/archive/openYomitanArchive";
import { writeDictionaryFile } from "@/src/domain/dictionary/store/writeDictionaryFile";
import { createAppUri } from "@/src/domain/files/appUri";
import type { FileStore } from "@/src/services/fileStore";

import type { AppContext } from "../appContext";
import { createCancellableReader } from "../createCancellableReader";
import { runTask, type TaskControls } from "../runTask";
import { showToast } from "../toasts";

export const DICTIONARY_IMPORT_TASK_KEY = "import-dictionary";

const convertArchive = async (
  files: FileStore,
  { archiveUri, outputUri }: { archiveUri: string; outputUri: string },
  { signal, onProgress, setLabel }: TaskControls,
): Promise<Omit<Dictionary, "id" | "uri" | "importedAt">> => {
  const reader = await files.openReader(archiveUri);
  try {
    const { metadata, termBatches } = await openYomitanArchive(
      createCancellableReader(reader, signal),
      onProgress,
    );
    setLabel(`Importing ${metadata.title}`);
    const writer = await files.openWriter(outputUri);
    try {
      return {
        ...metadata,
        ...(await writeDictionaryFile(termBatches, writer.writeBytes)),
      };
    } finally {
      await writer.close();
    }
  } finally {
    reader.close();
  }
};

/** Commits `dictionary` instead of any with the same title, and returns those. */
const commitDictionary = (
  { database }: AppContext,
  dictionary: Dictionary,
): Promise<Dictionary[]> =>
  database.runTransaction((transaction) => {
    const replacedDictionaries = database
      .listRecords("dictionaries")
      .filter(({ title }) => title === dictionary.title);
    for (const { id } of replacedDictionaries)
      transaction.deleteRecord("dictionaries", id);
    transaction.putRecord("dictionaries", dictionary.id, dictionary);
    return replacedDictionaries;
  });

/** Imports the Yomitan zip at `archiveUri`. A failure or a cancellation changes nothing. */
export const importDictionary = (
  context: AppContext,
  archiveUri: string,
): Promise<void> =>
  runTask(
    context,
    { key: DICTIONARY_IMPORT_TASK_KEY, label: "Importing dictionary" },
    async (controls) => {
      const { files, system } = context.services;
      const id = system.createId();
      const uri = createAppUri("dictionaries", `${id}.bin`);
      let unreferencedUris = [uri];
      try {
        const content = await convertArchive(
          files,
          { archiveUri, outputUri: uri },
          controls,
        );
        throwIfCancelled(controls.signal);
        const importedAt = new Date().toISOString();
        const replacedDictionaries = await commitDictionary(context, {
          ...content,
          id,
          uri,
          importedAt,
        });
        unreferencedUris = replacedDictionaries.map(
          (dictionary) => dictionary.uri,
        );
        // A new dictionary appears in the list, but a replaced one looks unchanged.
        if (replacedDictionaries.length > 0)
          showToast(context, `Updated ${content.title}`);
      } finally {
        await Promise.all(unreferencedUris.map(files.deleteFile));
      }
    },
  );

export const pickAndImportDictionary = async (
  context: AppContext,
): Promise<void> => {
  const { filePicker } = context.services;
  const file = await filePicker.pickDocument();
  if (!file) return;
  try {
    await importDictionary(context, file.uri);
  } finally {
    await filePicker.releaseFile(file.uri);
  }
};
