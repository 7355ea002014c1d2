import { UserFacingError } from "@/src/domain/errors";
import { readDeclaredSize } from "@/src/domain/media/declaredSize";
import type { FileStore } from "@/src/services/fileStore";

/** Some muxers overstate a size slightly, and a file that lacks only its last percent still plays. */
const MINIMUM_PRESENT_FRACTION = 0.99;

/** Rejects with a UserFacingError when the file is missing, empty or truncated. */
export const assertFileComplete = async (
  files: FileStore,
  uri: string,
): Promise<void> => {
  const sizeBytes = await files.getFileSize(uri);
  if (sizeBytes === null)
    throw new UserFacingError(
      "This file can't be opened. It may have been moved or deleted.",
    );
  if (sizeBytes === 0) throw new UserFacingError("This file is empty.");

  const reader = await files.openReader(uri);
  const declaredBytes = await readDeclaredSize(reader).finally(reader.close);
  if (sizeBytes < declaredBytes * MINIMUM_PRESENT_FRACTION) {
    const presentPercent = Math.ceil((100 * sizeBytes) / declaredBytes);
    throw new UserFacingError(
      `This file is incomplete: only ${presentPercent}% of it is there. Download or copy it again.`,
    );
  }
};
