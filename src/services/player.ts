/** Playback of one media item. */
export type Player = object;
