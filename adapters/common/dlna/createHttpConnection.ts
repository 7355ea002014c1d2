import {
  createHttpParser,
  type HttpMessage,
} from "@/src/domain/dlna/httpMessage";

import { encodeBase64 } from "./encodeBase64";
import type { TcpSocket } from "./sockets";

/** Carries one request and its response. Pending operations reject when the socket closes. */
export type HttpConnection = {
  waitUntilConnected(): Promise<void>;
  readMessage(
    type: "REQUEST" | "RESPONSE",
    maximumBytes: number,
  ): Promise<HttpMessage>;
  /** Resolves when the operating system has accepted `bytes`, which provides back-pressure. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): void;
};

export const createHttpConnection = (socket: TcpSocket): HttpConnection => {
  const closeListeners = new Set<() => void>();
  let closeError: Error | undefined;

  const close = (cause?: Error): void => {
    if (closeError) return;
    closeError = new Error("TCP socket is closed", { cause });
    socket.destroy();
    closeListeners.forEach((listener) => listener());
  };
  socket.on("error", close);
  socket.on("close", () => close());
  // After "end", react-native-tcp-socket still forwards writes, and its Android module throws on them.
  socket.on("end", () => close());

  // react-native-tcp-socket drops the callbacks that are pending when a socket closes.
  const runOperation = (
    start: (callback: (error?: Error | null) => void) => void,
  ): Promise<void> =>
    new Promise((resolve, reject) => {
      const handleClose = (): void => reject(closeError);
      if (closeError) return handleClose();
      closeListeners.add(handleClose);
      start((error) => {
        closeListeners.delete(handleClose);
        if (error) reject(error);
        else resolve();
      });
    });

  return {
    close,
    waitUntilConnected: () =>
      runOperation((callback) => socket.on("connect", callback)),
    writeBytes: (bytes) =>
      runOperation((callback) =>
        socket.write(encodeBase64(bytes), "base64", callback),
      ),
    async readMessage(type, maximumBytes) {
      const parser = createHttpParser(type, maximumBytes);
      const message = await new Promise<HttpMessage | null>(
        (resolve, reject) => {
          closeListeners.add(() => resolve(null));
          socket.on("data", (data) => {
            try {
              // No encoding is set on the socket, so `data` is binary.
              const completeMessage = parser.pushBytes(data as Uint8Array);
              if (completeMessage) resolve(completeMessage);
            } catch (error) {
              reject(error);
              close();
            }
          });
        },
      );
      return message ?? parser.finishInput();
    },
  };
};
