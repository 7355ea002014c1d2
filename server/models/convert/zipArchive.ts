import { buffer } from "node:stream/consumers";
import { type Entry, openPromise } from "yauzl";

export type ZipArchive = {
  entryNames: string[];
  readEntry(name: string): Promise<Uint8Array<ArrayBuffer>>;
};

/** Gives `operation` random access to a ZIP file, so that only one entry is in memory at a time. */
export const readZipArchive = async <Result>(
  filePath: string,
  operation: (archive: ZipArchive) => Promise<Result>,
): Promise<Result> => {
  const zipFile = await openPromise(filePath, { autoClose: false });
  try {
    const entries = new Map<string, Entry>();
    for await (const entry of zipFile.eachEntry())
      entries.set(entry.fileName, entry);

    return await operation({
      entryNames: [...entries.keys()],
      async readEntry(name) {
        const entry = entries.get(name);
        if (!entry) throw new Error(`${filePath} has no entry "${name}"`);
        // A Buffer can be a view into a shared pool; the copy has an ArrayBuffer of its own.
        return new Uint8Array(
          await buffer(await zipFile.openReadStreamPromise(entry)),
        );
      },
    });
  } finally {
    zipFile.close();
  }
};
