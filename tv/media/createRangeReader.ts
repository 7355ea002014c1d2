import type { MessageChannel } from "@/adapters/common/cast/createMessageChannel";
import { MAX_READ_BYTES, type TvMessage } from "@/src/data/castProtocol";
import type { ByteReader } from "@/src/domain/files/byteReader";

/** Reads the phone's file one range at a time. A call returns at most MAX_READ_BYTES. */
export const createRangeReader = (
  fileChannel: MessageChannel,
  sendMessage: (message: TvMessage) => void,
): ByteReader["readBytes"] => {
  let previousRead: Promise<unknown> = Promise.resolve();
  let resolveRead: ((bytes: Uint8Array) => void) | undefined;
  fileChannel.receiveMessages(MAX_READ_BYTES, (bytes) => resolveRead?.(bytes));

  const requestRange = (offset: number, length: number): Promise<Uint8Array> =>
    new Promise((resolve) => {
      resolveRead = resolve;
      sendMessage({ type: "read", offset, length });
    });

  return (offset, length) => {
    const read = previousRead.then(() =>
      requestRange(offset, Math.min(length, MAX_READ_BYTES)),
    );
    previousRead = read;
    return read;
  };
};
