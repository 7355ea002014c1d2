/** An expected failure. `message` is written for the learner and is displayed verbatim. */
export class UserFacingError extends Error {
  override name = "UserFacingError";
}

/** The device has too little free space for a write. */
export class StorageFullError extends UserFacingError {
  override name = "StorageFullError";

  constructor(options?: ErrorOptions) {
    super("Not enough storage", options);
  }
}

/** Returns the text to display for `error`. Messages of unexpected errors are never displayed. */
export const getUserMessage = (error: unknown): string =>
  error instanceof UserFacingError
    ? error.message
    : "Something went wrong. Please try again.";
