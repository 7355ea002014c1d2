import { RTCPeerConnection as NativePeerConnection } from "react-native-webrtc";

import type { PeerConnectionFactory } from "../../common/cast/createPeerLink";

/** The library implements the members that `createPeerLink` uses, under types of its own. */
export const createPhonePeerConnection: PeerConnectionFactory = (
  configuration,
) => new NativePeerConnection(configuration) as unknown as RTCPeerConnection;
