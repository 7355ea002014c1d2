import { UserFacingError } from "../errors";

const MESSAGES = {
  missingFile: "Can't find this file",
  unreachable: "Can't reach stream",
  unplayable: "Can't play this media",
};

export type PlaybackErrorKind = keyof typeof MESSAGES;

export class PlaybackError extends UserFacingError {
  override name = "PlaybackError";
  readonly kind: PlaybackErrorKind;

  constructor(kind: PlaybackErrorKind, options?: ErrorOptions) {
    super(MESSAGES[kind], options);
    this.kind = kind;
  }
}
