import { UserFacingError } from "../errors";

export class NotADictionaryError extends UserFacingError {
  override name = "NotADictionaryError";

  constructor() {
    super("That isn't a Yomitan dictionary. Choose its .zip file, unopened.");
  }
}

export class CorruptDictionaryError extends UserFacingError {
  override name = "CorruptDictionaryError";

  constructor(options?: ErrorOptions) {
    super("This dictionary is damaged. Download and import it again.", options);
  }
}
