import { DeviceEventEmitter, NativeModules } from "react-native";

import { createPhonePeerConnection } from "./createPhonePeerConnection";
import { createPeerLink } from "../../common/cast/createPeerLink";

const OFFER = { type: "offer", sdp: "v=0\r\n" };
const GATHERED_OFFER = { type: "offer", sdp: "v=0\r\na=candidate:1\r\n" };

// Only the native module is mocked, so the library's own JavaScript runs.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
  peerConnectionClose: jest.fn(),
  peerConnectionCreateOffer: async () => ({
    sdpInfo: OFFER,
    transceiversInfo: [],
  }),
  async peerConnectionSetLocalDescription(pcId) {
    setTimeout(() =>
      DeviceEventEmitter.emit("peerConnectionIceGatheringChanged", {
        pcId,
        iceGatheringState: "complete",
        sdp: GATHERED_OFFER,
      }),
    );
    return { sdpInfo: OFFER, transceiversInfo: [] };
  },
  createDataChannel: (peerConnectionId, label, options) => ({
    ...options,
    peerConnectionId,
    reactTag: label,
    readyState: "connecting",
  }),
  dataChannelSend: jest.fn(),
  dataChannelDispose: jest.fn(),
};
// The library logs each call.
jest.spyOn(console, "log").mockImplementation();
NativeModules.WebRTCModule = nativeModule;

const setChannelState = (state: string) => {
  for (const reactTag of ["control", "file"])
    DeviceEventEmitter.emit("dataChannelStateChanged", { reactTag, state });
};

const openLink = async () => {
  const link = createPeerLink(createPhonePeerConnection);
  setChannelState("open");
  expect(await link.waitUntilOpen()).toBe(true);
  return link;
};

afterEach(() => setChannelState("closed"));

test("configures no STUN or TURN server", async () => {
  await openLink();
  expect(nativeModule.peerConnectionInit).toHaveBeenLastCalledWith(
    { iceServers: [] },
    expect.any(Number),
  );
});

test("includes the gathered candidates in the offer", async () => {
  const link = createPeerLink(createPhonePeerConnection);
  expect(await link.createOffer()).toBe(GATHERED_OFFER.sdp);
});

test("carries bytes through the library's base64 bridge", async () => {
  nativeModule.dataChannelSend.mockImplementation(
    (_pcId, reactTag, data, type) =>
      DeviceEventEmitter.emit("dataChannelReceiveMessage", {
        reactTag,
        data,
        type,
      }),
  );
  const link = await openLink();
  const message = Uint8Array.from({ length: 40_000 }, (_, index) => index);
  const onMessage = jest.fn();
  link.file.receiveMessages(message.length, onMessage);
  link.file.sendMessage(message);
  expect(onMessage.mock.calls).toEqual([[message]]);
});

test("closes the native connection when the TV closes a channel", async () => {
  const link = await openLink();
  nativeModule.peerConnectionClose.mockClear();
  setChannelState("closed");
  await link.closed;
  expect(nativeModule.peerConnectionClose).toHaveBeenCalled();
});
