import type { PeerLink } from "@/adapters/common/cast/createPeerLink";
import {
  decodeMessage,
  encodeMessage,
} from "@/adapters/common/cast/jsonMessages";
import { startWatchdog } from "@/adapters/common/cast/startWatchdog";
import {
  HEARTBEAT_INTERVAL_MS,
  type LoadMessage,
  MAX_CONTROL_MESSAGE_BYTES,
  type PhoneMessage,
  phoneMessageSchema,
  type TvMessage,
} from "@/src/data/castProtocol";
import type { CastPresentation } from "@/src/domain/cast/castPresentation";
import type { SelectedTracks } from "@/src/domain/playback/loadedTrack";

import { createRangeReader } from "./media/createRangeReader";
import type { FileWorker } from "./media/fileWorkerClient";
import { listMediaLoaders } from "./media/listMediaLoaders";
import { applyOffsets, restoreTrack } from "./playback/receivedTracks";
import { startPlayback, type TvPlayback } from "./playback/startPlayback";

const PHONE_TIMEOUT_MS = 20_000;

/** Obeys the phone at the other end of `link` until the link closes. */
export const runReceiver = async (
  link: PeerLink,
  fileWorker: FileWorker,
): Promise<void> => {
  const receivedTracks: SelectedTracks = { a: null, b: null };
  let presentation: CastPresentation | undefined;
  let playback: TvPlayback | undefined;

  const sendMessage = (message: TvMessage): void =>
    link.control.sendMessage(encodeMessage(message));
  const readBytes = createRangeReader(link.file, sendMessage);

  const loadMedia = ({ loadId, source, ...media }: LoadMessage): void => {
    if (!presentation) return;
    playback?.close();
    playback = startPlayback({
      ...media,
      presentation,
      loaders: listMediaLoaders(source, readBytes, fileWorker),
      onStatus: (status) => sendMessage({ type: "status", loadId, status }),
      onFailure: () => sendMessage({ type: "failed", loadId }),
      onStop: () => sendMessage({ type: "stop" }),
    });
  };

  const handleMessage = (message: PhoneMessage): void => {
    switch (message.type) {
      case "heartbeat":
        return;
      case "load":
        return loadMedia(message);
      case "track":
        receivedTracks[message.slot] = restoreTrack(message);
        return;
      case "settings":
        presentation = {
          settings: message.settings,
          tracks: applyOffsets(
            receivedTracks,
            message.offsetsMs,
            presentation?.tracks,
          ),
        };
        return playback?.setPresentation(presentation);
      default:
        return playback?.executeCommand(message);
    }
  };

  const watchdog = startWatchdog(PHONE_TIMEOUT_MS, link.close);
  link.control.receiveMessages(MAX_CONTROL_MESSAGE_BYTES, (bytes) => {
    watchdog.reset();
    const message = decodeMessage(bytes, phoneMessageSchema);
    if (message) handleMessage(message);
  });
  const heartbeatId = setInterval(() => {
    sendMessage({ type: "heartbeat" });
    playback?.reportStatus();
  }, HEARTBEAT_INTERVAL_MS);
  window.addEventListener("pagehide", link.close);

  await link.closed;
  window.removeEventListener("pagehide", link.close);
  clearInterval(heartbeatId);
  watchdog.stop();
  playback?.close();
};
