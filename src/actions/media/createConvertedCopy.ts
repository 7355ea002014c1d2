import { type TaskOptions, throwIfCancelled } from "@/src/domain/cancellation";
import { StorageFullError, UserFacingError } from "@/src/domain/errors";
import { createAppUri } from "@/src/domain/files/appUri";
import { getOutputExtension } from "@/src/domain/media/conversionPlan";
import { estimateConvertedBytes } from "@/src/domain/media/encodingSettings";
import { createConversionError } from "@/src/domain/media/mediaErrors";
import type { ConversionRequest } from "@/src/services/mediaToolkit";

import type { AppContext } from "../appContext";

type CopyRequest = Omit<ConversionRequest, "outputUri"> & { mediaId: string };

/** Checks the free space, executes `plan` and returns the new file's URI. */
export const createConvertedCopy = async (
  { services: { files, media, system } }: AppContext,
  { mediaId, sourceUri, probe, plan }: CopyRequest,
  options: TaskOptions,
): Promise<string> => {
  const sourceBytes = (await files.getFileSize(sourceUri)) ?? 0;
  const requiredBytes = estimateConvertedBytes(probe, plan, sourceBytes);
  if ((await files.getFreeBytes()) < requiredBytes)
    throw new StorageFullError();

  // The unique name keeps the item's previous copy intact until its record is replaced.
  const outputUri = createAppUri(
    "converted",
    `${mediaId}-${system.createId()}.${getOutputExtension(plan)}`,
  );
  try {
    await media.convertMedia({ sourceUri, probe, plan, outputUri }, options);
  } catch (error) {
    throwIfCancelled(options.signal);
    throw error instanceof UserFacingError
      ? error
      : createConversionError(probe, plan, error);
  }
  return outputUri;
};
