/** An expected failure. `message` is sent to the app, which displays it to the learner. */
export class HttpError extends Error {
  override name = "HttpError";
  readonly status: number;
  readonly retryAfterSeconds?: number;

  constructor(
    status: number,
    message: string,
    options?: ErrorOptions & { retryAfterSeconds?: number },
  ) {
    super(message, options);
    this.status = status;
    this.retryAfterSeconds = options?.retryAfterSeconds;
  }
}

/** An error whose `message` contains no request data, so the message may be logged. */
export class LoggableError extends Error {
  override name = "LoggableError";
}
