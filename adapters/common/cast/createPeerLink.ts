import once from "lodash/once";

import {
  createMessageChannel,
  type MessageChannel,
} from "./createMessageChannel";

export type PeerConnectionFactory = (configuration: {
  iceServers: never[];
}) => RTCPeerConnection;

/** The direct connection between a phone and a TV. Both sides use it. */
export type PeerLink = {
  control: MessageChannel;
  /** A separate channel, so that commands do not queue behind media. */
  file: MessageChannel;
  createOffer(): Promise<string>;
  createAnswer(offer: string): Promise<string>;
  acceptAnswer(answer: string): Promise<void>;
  /** Resolves with false when the link closes or times out before it opens. */
  waitUntilOpen(): Promise<boolean>;
  /** Resolves when either side has closed the link or the network has failed. */
  closed: Promise<void>;
  close(): void;
};

/** Host candidates arrive at once, but gathering may not complete while an interface is unusable. */
const GATHERING_TIMEOUT_MS = 2000;
const OPEN_TIMEOUT_MS = 15_000;

/** Returns the SDP of `description` with this side's candidates. */
const gatherCandidates = async (
  peer: RTCPeerConnection,
  description: RTCSessionDescriptionInit,
): Promise<string> => {
  await peer.setLocalDescription(description);
  await new Promise<void>((resolve) => {
    const timerId = setTimeout(resolve, GATHERING_TIMEOUT_MS);
    const resolveIfComplete = (): void => {
      if (peer.iceGatheringState !== "complete") return;
      clearTimeout(timerId);
      resolve();
    };
    peer.addEventListener("icegatheringstatechange", resolveIfComplete);
    resolveIfComplete();
  });
  if (!peer.localDescription)
    throw new Error("localDescription is null after ICE gathering");
  return peer.localDescription.sdp;
};

/** Without STUN or TURN servers, the link reaches only devices on the local network. */
export const createPeerLink = (
  createPeerConnection: PeerConnectionFactory,
): PeerLink => {
  const peer = createPeerConnection({ iceServers: [] });
  const [controlChannel, fileChannel] = ["control", "file"].map((label, id) =>
    peer.createDataChannel(label, { negotiated: true, id }),
  );

  let resolveClosed: () => void;
  const closed = new Promise<void>((resolve) => (resolveClosed = resolve));
  const close = once((): void => {
    peer.close();
    resolveClosed();
  });
  const opened = new Promise((resolve) =>
    controlChannel.addEventListener("open", resolve),
  );

  controlChannel.addEventListener("close", close);
  fileChannel.addEventListener("close", close);
  peer.addEventListener("iceconnectionstatechange", () => {
    if (peer.iceConnectionState === "failed") close();
  });

  return {
    closed,
    close,
    control: createMessageChannel(controlChannel, close),
    file: createMessageChannel(fileChannel, close),
    createOffer: async () => gatherCandidates(peer, await peer.createOffer()),
    async createAnswer(sdp) {
      await peer.setRemoteDescription({ type: "offer", sdp });
      return gatherCandidates(peer, await peer.createAnswer());
    },
    acceptAnswer: (sdp) => peer.setRemoteDescription({ type: "answer", sdp }),
    async waitUntilOpen() {
      const timerId = setTimeout(close, OPEN_TIMEOUT_MS);
      const isOpen = await Promise.race([
        closed.then(() => false),
        opened.then(() => true),
      ]);
      clearTimeout(timerId);
      return isOpen;
    },
  };
};
