export type PickedFile = {
  uri: string;
  name: string;
  sizeBytes: number;
  /** False when `uri` is invalid after a restart, so keeping the file requires a private copy. */
  isPersistent: boolean;
};

/** Picking rejects with StoragePermissionError when the system denies access. */
export type FilePicker = {
  /** Picks media and accompanying subtitle files. Returns an empty array when cancelled. */
  pickMediaFiles(): Promise<PickedFile[]>;
  /** Picks one file that is read immediately. Returns null when cancelled. */
  pickDocument(): Promise<PickedFile | null>;
  /** Frees the permission or temporary copy behind a picked `uri`. The learner's file is untouched. */
  releaseFile(uri: string): Promise<void>;
  /** Opens the app's page in the system settings. Null where the platform has no such page. */
  openSystemSettings: (() => Promise<void>) | null;
};
