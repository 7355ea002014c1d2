import type { PeerConnectionFactory } from "../../common/cast/createPeerLink";

/** The library implements the members that `createPeerLink` uses, under types of its own. */
export const createPhonePeerConnection: PeerConnectionFactory = (
  configuration,
) => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Evaluating the library starts the native WebRTC stack, which must not happen at start-up.
  const webRtc: typeof import("react-native-webrtc") = require("react-native-webrtc");
  return new webRtc.RTCPeerConnection(
    configuration,
  ) as unknown as RTCPeerConnection;
};
