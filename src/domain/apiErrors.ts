import { UserFacingError } from "./errors";

/** The request failed, timed out, or was answered by something other than the backend. */
export class ApiOfflineError extends UserFacingError {
  override name = "ApiOfflineError";

  constructor(options?: ErrorOptions) {
    super("Can't reach Cuewren. Check your connection.", options);
  }
}

/** The backend answered with the 4xx `status`. */
export class ApiRefusalError extends UserFacingError {
  override name = "ApiRefusalError";
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}
