export type SoundOptions = {
  /** The playback rate. The pitch is preserved. */
  speed: number;
  signal: AbortSignal;
};

/** Plays short audio files, without a media notification. */
export type SoundPlayer = {
  /**
   * `url` is the result of `FileStore.resolveUri`. Resolves when playback ends. Rejects with
   * CancellationError when `options.signal` is aborted or the platform blocks autoplay.
   */
  playSound(url: string, options: SoundOptions): Promise<void>;
};
