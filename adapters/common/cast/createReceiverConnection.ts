import {
  MAX_CONTROL_MESSAGE_BYTES,
  MAX_TV_MESSAGE_BYTES,
  type PhoneMessage,
  type TvMessage,
  tvMessageSchema,
} from "@/src/data/castProtocol";
import type { CastPresentation } from "@/src/domain/cast/castPresentation";
import { UserFacingError } from "@/src/domain/errors";
import { isRemoteUri } from "@/src/domain/media/remoteUri";
import type {
  CastConnection,
  CastEndReason,
  CastEvent,
} from "@/src/services/caster";
import type { FileStore } from "@/src/services/fileStore";

import { createFileSender } from "./createFileSender";
import type { PeerLink } from "./createPeerLink";
import { getPresentationMessages } from "./getPresentationMessages";
import { decodeMessage, encodeMessage } from "./jsonMessages";
import { startWatchdog } from "./startWatchdog";
import { createLoadError, waitForFirstStatus } from "./waitForFirstStatus";
import { createEventEmitter } from "../createEventEmitter";

/** Leaves the Player a second of the 5 s within which playback returns to the phone. */
const TV_TIMEOUT_MS = 4000;

/** The phone's side of an open link to Cuewren for TV. */
export const createReceiverConnection = (
  link: PeerLink,
  deviceName: string,
  files: FileStore,
): CastConnection => {
  const { addListener, emitEvent } = createEventEmitter<CastEvent>();
  const fileSender = createFileSender(link.file);
  const watchdog = startWatchdog(TV_TIMEOUT_MS, () => endConnection("lost"));
  let sentPresentation: CastPresentation | undefined;
  let loadId = 0;
  let isClosed = false;

  const sendMessage = (message: PhoneMessage): void =>
    link.control.sendMessage(encodeMessage(message));

  const disconnect = (): void => {
    isClosed = true;
    watchdog.stop();
    fileSender.setFile(null);
    link.close();
  };

  const endConnection = (reason: CastEndReason): void => {
    if (isClosed) return;
    disconnect();
    emitEvent({ type: "closed", reason });
  };

  const setPresentation = (presentation: CastPresentation): void => {
    const messages = getPresentationMessages(presentation, sentPresentation);
    const encodedMessages = messages.map(encodeMessage);
    if (
      encodedMessages.some(({ length }) => length > MAX_CONTROL_MESSAGE_BYTES)
    )
      throw new UserFacingError("These subtitles are too large for a TV");
    encodedMessages.forEach(link.control.sendMessage);
    sentPresentation = presentation;
  };

  const handleMessage = (message: TvMessage): void => {
    if ("loadId" in message && message.loadId !== loadId) return;
    switch (message.type) {
      case "status":
        return emitEvent({ type: "status", status: message.status });
      case "read":
        return void fileSender
          .sendRange(message.offset, message.length)
          .catch(() => endConnection("failed"));
      // The phone replies instead of using a timer, which some Android phones stop for a hidden app.
      case "heartbeat":
        return sendMessage(message);
      case "failed":
        return endConnection("failed");
      case "stop":
        return endConnection("stoppedOnTv");
    }
  };

  link.control.receiveMessages(MAX_TV_MESSAGE_BYTES, (bytes) => {
    watchdog.reset();
    const message = decodeMessage(bytes, tvMessageSchema);
    if (message) handleMessage(message);
  });
  void link.closed.then(() => endConnection("lost"));

  return {
    deviceName,
    addListener,
    disconnect,
    setPresentation,
    sendCommand: sendMessage,
    async loadMedia({ uri, title, hasVideo, startMs, presentation }, options) {
      const file = isRemoteUri(uri) ? null : await files.openReader(uri);
      if (isClosed) {
        file?.close();
        throw createLoadError(deviceName, "lost");
      }
      fileSender.setFile(file);
      setPresentation(presentation);
      loadId += 1;
      const source = file ? { sizeBytes: file.sizeBytes } : { url: uri };
      sendMessage({ type: "load", loadId, title, hasVideo, startMs, source });
      await waitForFirstStatus({ deviceName, addListener }, options?.signal);
      return { limitations: {}, canBurnSubtitles: false };
    },
  };
};
