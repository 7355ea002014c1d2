export const TRACK_FONT_WEIGHTS = { a: 600, b: 500 } as const;
