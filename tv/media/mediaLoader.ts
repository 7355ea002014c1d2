export type MediaLoaderContext = {
  element: HTMLMediaElement;
  /** Aborted when the element is released. */
  signal: AbortSignal;
  /** Reports a failure that occurs after the loader has resolved. */
  onError(error: unknown): void;
};

/** Resolves with the URL for `context.element` to play. */
export type MediaLoader = (context: MediaLoaderContext) => Promise<string>;
