import type { TaskOptions } from "@/src/domain/cancellation";
import type { AppDirectory } from "@/src/domain/files/appUri";
import type { ByteReader } from "@/src/domain/files/byteReader";

export type FileReadHandle = ByteReader & { close(): void };

export type FileWriteHandle = {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** The written bytes are durable once this resolves. */
  close(): Promise<void>;
};

/**
 * Reads any URI from FilePicker or `createAppUri`. It writes, moves and deletes app URIs only, so
 * the learner's own files cannot be modified. A write to a full disk rejects with StorageFullError.
 */
export type FileStore = {
  /** Returns null when the file is missing or no longer accessible. */
  getFileSize(uri: string): Promise<number | null>;
  readFile(uri: string): Promise<Uint8Array>;
  openReader(uri: string): Promise<FileReadHandle>;
  writeFile(appUri: string, bytes: Uint8Array): Promise<void>;
  openWriter(
    appUri: string,
    options?: { append?: boolean },
  ): Promise<FileWriteHandle>;
  /** Leaves no destination file when it fails or is cancelled. */
  copyFile(
    sourceUri: string,
    destinationAppUri: string,
    options?: TaskOptions,
  ): Promise<void>;
  /** As `copyFile`, but moves the file when `pickedUri` is already a temporary copy made by FilePicker. */
  importFile(
    pickedUri: string,
    destinationAppUri: string,
    options?: TaskOptions,
  ): Promise<void>;
  /** Replaces an existing destination. */
  moveFile(sourceAppUri: string, destinationAppUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(appUri: string): Promise<void>;
  listFiles(directory: AppDirectory): Promise<string[]>;
  getFreeBytes(): Promise<number>;
  /** Returns a URL that platform players and image views can load. Other URIs pass through. */
  resolveUri(uri: string): Promise<string>;
};
