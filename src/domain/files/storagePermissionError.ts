import { UserFacingError } from "../errors";

/** The operating system or browser denied access to the learner's files or to private storage. */
export class StoragePermissionError extends UserFacingError {
  override name = "StoragePermissionError";

  constructor(options?: ErrorOptions) {
    super("Cuewren isn't allowed to use this device's storage", options);
  }
}
