/** Consecutive intervals of the source timeline; `endIndex` is exclusive. */
export type IndexRange = { startIndex: number; endIndex: number };

/** Source intervals that share one offset, which is added after scaling. */
export type Segment = IndexRange & { offsetMs: number };

/** Awaited between short units of work, so that the caller can yield to the UI or throw to cancel. */
export type YieldControl = () => Promise<void>;
