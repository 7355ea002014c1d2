/** The commands that the playback driver needs from a local player, a media element or a remote TV. */
export type Transport = {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  /** Returns the position at the time of the call. A transport with coarse reports extrapolates. */
  getPositionMs(): number;
  /**
   * Emits a position event after `delayMs` and keeps the process running until then. A call
   * replaces the previous request. Only platforms that suspend JavaScript timers implement it.
   */
  requestPositionEvent?(delayMs: number): void;
};

export type Clock = {
  /** Returns monotonic time. */
  getTimeMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
};
