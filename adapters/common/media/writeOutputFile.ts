import type { FileStore } from "@/src/services/fileStore";

/** Runs `writeFile`, which creates `outputUri` outside the FileStore, and deletes a partial result. */
export const writeOutputFile = async (
  files: Pick<FileStore, "deleteFile">,
  outputUri: string,
  writeFile: () => Promise<void>,
): Promise<void> => {
  // Deleting through the FileStore also invalidates any URL that it resolved for an earlier file.
  await files.deleteFile(outputUri);
  try {
    await writeFile();
  } catch (error) {
    await files.deleteFile(outputUri);
    throw error;
  }
};
