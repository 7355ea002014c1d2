/** Screen brightness, orientation and sleep. */
export type Display = object;
