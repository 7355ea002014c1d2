import { EventEmitter } from "node:events";

import { NODE_SOCKETS } from "@/dev/node/nodeSockets";
import { CancellationError } from "@/src/domain/cancellation";
import { buildSearchResponse } from "@/test/support/dlna/documents";
import { startMockRenderer } from "@/test/support/dlna/startMockRenderer";

import { createDlnaProvider } from "./createDlnaProvider";

let tv;

/** The UDP socket is in memory, so no multicast is sent. */
const createProvider = (locations, senderAddress = "127.0.0.1") => {
  const udpSocket = Object.assign(new EventEmitter(), {
    bind: () => udpSocket.emit("listening"),
    close: jest.fn(),
    send: jest.fn((...args) => {
      for (const location of locations)
        udpSocket.emit("message", buildSearchResponse(location), {
          address: senderAddress,
        });
      args.at(-1)();
    }),
  });
  const connectTcp = jest.fn(NODE_SOCKETS.connectTcp);
  const provider = createDlnaProvider({
    sockets: { connectTcp, createUdpSocket: () => udpSocket },
  });
  return { provider, udpSocket, connectTcp };
};

beforeEach(async () => {
  tv = await startMockRenderer();
});
afterEach(() => tv.close());

test("lists a TV once although it answers every search", async () => {
  const { provider } = createProvider([tv.location]);
  expect(await provider.discover()).toEqual([
    { id: tv.location, name: "Living room", kind: "dlna" },
  ]);
});

test("omits a device without AVTransport", async () => {
  const printer = await startMockRenderer({
    serviceType: "urn:schemas-upnp-org:service:PrintBasic:1",
  });
  const devices = await createProvider([printer.location, tv.location])
    .provider.discover()
    .finally(printer.close);
  expect(devices).toMatchObject([{ id: tv.location }]);
});

test("does not follow a location on a host other than the sender", async () => {
  const { provider, connectTcp } = createProvider([tv.location], "192.0.2.9");
  await provider.discover();
  expect(connectTcp).not.toHaveBeenCalled();
});

test("follows at most three locations of one host", async () => {
  const locations = Array.from(
    { length: 100 },
    (_, index) => `${tv.location}?${index}`,
  );
  expect(await createProvider(locations).provider.discover()).toHaveLength(3);
});

test("explains a search that the system refuses", async () => {
  const { provider, udpSocket } = createProvider([]);
  udpSocket.send.mockImplementation((...args) =>
    args.at(-1)(new Error("No route to host")),
  );
  await expect(provider.discover()).rejects.toThrow(
    "allow Cuewren to use the local network",
  );
});

test("closes the socket of a cancelled search", async () => {
  const { provider, udpSocket } = createProvider([]);
  await expect(provider.discover(AbortSignal.abort())).rejects.toThrow(
    CancellationError,
  );
  expect(udpSocket.close).toHaveBeenCalledTimes(1);
});

test("explains a TV that was switched off after the search", async () => {
  tv.close();
  await expect(
    createProvider([]).provider.connect({
      kind: "dlna",
      deviceId: tv.location,
    }),
  ).rejects.toThrow("Can't reach this TV");
});
