import { Buffer } from "buffer";
import { DeviceEventEmitter, NativeModules } from "react-native";

import { buildSearchResponse } from "@/test/support/dlna/documents";
import { waitUntil } from "@/test/support/dlna/waitUntil";

import { searchLocations } from "../../common/dlna/searchLocations";
import { sendHttpRequest } from "../../common/dlna/sendHttpRequest";
import { startFileServer } from "../../common/dlna/startFileServer";

// The libraries' JavaScript runs unmodified. Only their native modules are mocked, so no packet is sent.

const CONNECTION = {
  localAddress: "192.0.2.1",
  localPort: 5000,
  remoteAddress: "192.0.2.2",
};
const LOCATION = "http://192.0.2.2:9197/dmr";

const emitEvent = (name, body) =>
  setImmediate(() => DeviceEventEmitter.emit(name, body));
const encodeBase64 = (content) => Buffer.from(content).toString("base64");

const nativeTcp = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  connect: jest.fn((id) =>
    emitEvent("connect", { id, connection: CONNECTION }),
  ),
  listen: jest.fn((id) =>
    emitEvent("listening", { id, connection: CONNECTION }),
  ),
  write: jest.fn((id, _data, msgId) => emitEvent("written", { id, msgId })),
  destroy: jest.fn((id) => emitEvent("close", { id })),
  close: jest.fn(),
};
const nativeUdp = {
  createSocket: jest.fn(),
  bind: (_id, _port, address, _options, callback) =>
    callback(null, { address, port: 5000 }),
  send: jest.fn((id, _data, _port, _host, callback) => {
    emitEvent(`udp-${id}-data`, {
      address: "192.0.2.2",
      data: encodeBase64(buildSearchResponse(LOCATION)),
    });
    callback();
  }),
  close: jest.fn(),
};
Object.assign(NativeModules, { TcpSockets: nativeTcp, UdpSockets: nativeUdp });
// The libraries read NativeModules when they are imported.
const { PHONE_SOCKETS } = jest.requireActual("./phoneSockets");

const startServer = () =>
  startFileServer(PHONE_SOCKETS, {
    localAddress: "192.0.2.1",
    clientAddress: "192.0.2.2",
  });

const requestDescription = () => {
  nativeTcp.write.mockImplementationOnce((id, _data, msgId) => {
    emitEvent("written", { id, msgId });
    emitEvent("data", {
      id,
      data: encodeBase64("HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\nok"),
    });
  });
  return sendHttpRequest(
    PHONE_SOCKETS,
    { method: "GET", url: LOCATION },
    { timeoutMs: 30_000 },
  );
};

beforeEach(() => {
  jest.clearAllMocks();
  // react-native-udp logs each step in development builds.
  jest.spyOn(console, "log").mockImplementation();
});

test("finds the TV that replies to a search", async () => {
  expect(await searchLocations(PHONE_SOCKETS)).toEqual([LOCATION]);
  const [, data, port, host] = nativeUdp.send.mock.lastCall;
  expect([host, port]).toEqual(["239.255.255.250", 1900]);
  expect(Buffer.from(data, "base64").toString()).toMatch(
    /^M-SEARCH .*\r\n\r\n$/s,
  );
});

test("a response carries the phone's address", async () => {
  expect(await requestDescription()).toMatchObject({
    body: "ok",
    localAddress: "192.0.2.1",
  });
});

test("limits the native connect time", async () => {
  await requestDescription();
  expect(nativeTcp.connect).toHaveBeenCalledWith(
    expect.any(Number),
    "192.0.2.2",
    9197,
    expect.objectContaining({ connectTimeout: 3000 }),
  );
});

test("serves a range", async () => {
  const server = await startServer();
  const content = new TextEncoder().encode("abcdef");
  server.addFile("/file", {
    sizeBytes: 6,
    headers: {},
    readBytes: async (offset, length) =>
      content.subarray(offset, offset + length),
  });
  const [serverId] = nativeTcp.listen.mock.lastCall;
  emitEvent("connection", {
    id: serverId,
    info: { id: 5000, connection: CONNECTION },
  });
  emitEvent("data", {
    id: 5000,
    data: encodeBase64("GET /file HTTP/1.1\r\nRange: bytes=2-4\r\n\r\n"),
  });
  await waitUntil(() => nativeTcp.destroy.mock.calls.length > 0);
  const response = nativeTcp.write.mock.calls
    .map(([, data]) => Buffer.from(data, "base64"))
    .join("");
  expect(response).toMatch(/^HTTP\/1.1 206 .*\r\n\r\ncde$/s);
});

test("closes the native server only once", async () => {
  const server = await startServer();
  server.close();
  server.close();
  expect(nativeTcp.close).toHaveBeenCalledTimes(1);
});
