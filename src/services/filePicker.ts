export type PickedFile = {
  uri: string;
  name: string;
  sizeBytes: number;
  /** False when `uri` is invalid after a restart, so keeping the file requires a private copy. */
  isPersistent: boolean;
};

export type FilePicker = {
  /** Picks media and accompanying subtitle files. Returns an empty array when cancelled. */
  pickMediaFiles(): Promise<PickedFile[]>;
  /** Picks one file that is read immediately. Returns null when cancelled. */
  pickDocument(): Promise<PickedFile | null>;
};
