import type { FileReadHandle } from "@/src/services/fileStore";

import type { MessageChannel } from "./createMessageChannel";

type FileSender = {
  /** Closes the previous file. With null, nothing is readable. */
  setFile(file: FileReadHandle | null): void;
  /** Sends one message, which is short or empty where the range lies outside the file. */
  sendRange(offset: number, length: number): Promise<void>;
};

/** A TV requests one range at a time, which bounds the memory in use on both sides. */
export const createFileSender = (
  channel: Pick<MessageChannel, "sendMessage">,
): FileSender => {
  let currentFile: FileReadHandle | null = null;
  let isReading = false;

  const readRange = async (
    offset: number,
    length: number,
  ): Promise<Uint8Array> => {
    const file = currentFile;
    if (!file || offset >= file.sizeBytes) return new Uint8Array();
    try {
      return await file.readBytes(offset, length);
    } catch (error) {
      if (file === currentFile) throw error;
      return new Uint8Array();
    }
  };

  return {
    setFile(file) {
      currentFile?.close();
      currentFile = file;
    },
    async sendRange(offset, length) {
      if (isReading)
        throw new Error(`Read at offset ${offset} overlaps the previous read`);
      isReading = true;
      channel.sendMessage(await readRange(offset, length));
      isReading = false;
    },
  };
};
