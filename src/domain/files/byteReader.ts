/** Random access to a file's bytes. */
export type ByteReader = {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
};
