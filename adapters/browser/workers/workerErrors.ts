import { StorageFullError, UserFacingError } from "@/src/domain/errors";

/** A worker's script or WebAssembly module could not be downloaded. */
export class WorkerLoadError extends UserFacingError {
  override name = "WorkerLoadError";

  constructor(options?: ErrorOptions) {
    super(
      "Part of Cuewren didn't load. Check your connection and try again.",
      options,
    );
  }
}

/** An error keeps its name but loses its class when it crosses the worker boundary. */
export const restoreErrorClass = (error: Error): Error =>
  error.name === "StorageFullError"
    ? new StorageFullError({ cause: error })
    : error;
