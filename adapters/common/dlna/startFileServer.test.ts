import { randomBytes } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { connect } from "node:net";
import { setImmediate as waitForNextTask } from "node:timers/promises";

import { NODE_SOCKETS } from "@/dev/node/nodeSockets";

import { startFileServer } from "./startFileServer";

const PATH = "/token/media.mp4";
const CONTENT = randomBytes(200_000);
const LOOPBACK = { localAddress: "127.0.0.1", clientAddress: "127.0.0.1" };
const LARGE_FILE = {
  sizeBytes: 6e9,
  readBytes: async (_offset, length) => new Uint8Array(length),
};

let server;

const serveFile = async (file = {}, sockets = NODE_SOCKETS) => {
  server = await startFileServer(sockets, LOOPBACK);
  server.addFile(PATH, {
    sizeBytes: CONTENT.length,
    headers: { "Content-Type": "video/mp4" },
    readBytes: async (offset, length) =>
      CONTENT.subarray(offset, offset + length),
    ...file,
  });
  return server.origin + PATH;
};

/** Unlike `fetch`, this does not normalise the request. */
const sendRawRequest = async (request) => {
  const socket = connect(Number(new URL(server.origin).port), "127.0.0.1");
  const chunks = [];
  socket.on("data", (chunk) => chunks.push(chunk)).write(request);
  await once(socket, "close");
  return Buffer.concat(chunks).toString("latin1");
};

/** Returns a function that connects an in-memory socket, whose writes complete only on request. */
const serveInMemory = async (file = {}) => {
  const createTcpServer = jest.fn(NODE_SOCKETS.createTcpServer);
  await serveFile(file, { ...NODE_SOCKETS, createTcpServer });
  const [acceptConnection] = createTcpServer.mock.calls[0];
  return (remoteAddress = "127.0.0.1") => {
    const socket = Object.assign(new EventEmitter(), {
      remoteAddress,
      write: jest.fn(),
      destroy: jest.fn(),
    });
    acceptConnection(socket);
    return socket;
  };
};

const startTransfer = async (socket) => {
  socket.emit("data", Buffer.from(`GET ${PATH} HTTP/1.1\r\n\r\n`));
  await waitForNextTask();
};

const completeWrite = async (socket) => {
  const [, , callback] = socket.write.mock.lastCall;
  callback();
  await waitForNextTask();
};

afterEach(() => {
  server.close();
  jest.useRealTimers();
});

test("sends the whole file", async () => {
  const response = await fetch(await serveFile());
  expect(CONTENT.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test.each([
  ["bytes=10-19", 10, 19],
  ["bytes=70000-", 70_000, 199_999],
  ["bytes=-5", 199_995, 199_999],
  ["bytes=199990-999999", 199_990, 199_999],
])("sends the range %s", async (range, start, end) => {
  const response = await fetch(await serveFile(), { headers: { range } });
  expect([response.status, response.headers.get("content-range")]).toEqual([
    206,
    `bytes ${start}-${end}/200000`,
  ]);
  expect(
    CONTENT.subarray(start, end + 1).equals(
      Buffer.from(await response.arrayBuffer()),
    ),
  ).toBe(true);
});

test("reads only the requested range of a file over 4 GB", async () => {
  const readBytes = jest.fn(LARGE_FILE.readBytes);
  const url = await serveFile({ ...LARGE_FILE, readBytes });
  await (
    await fetch(url, { headers: { range: "bytes=5000000000-5000000009" } })
  ).arrayBuffer();
  expect(readBytes.mock.calls).toEqual([[5e9, 10]]);
});

test("refuses a range after the end", async () => {
  const response = await fetch(await serveFile(), {
    headers: { range: "bytes=200000-" },
  });
  expect([response.status, response.headers.get("content-range")]).toEqual([
    416,
    "bytes */200000",
  ]);
});

test("answers HEAD with the length and no body", async () => {
  await serveFile();
  expect(await sendRawRequest(`HEAD ${PATH} HTTP/1.1\r\n\r\n`)).toMatch(
    /Content-Length: 200000\r\nConnection: close\r\n\r\n$/,
  );
});

test.each([
  "/",
  "/token/",
  "/other/media.mp4",
  "/token/../token/media.mp4",
  "/token/%2e%2e/other.mp4",
  `${PATH}/`,
  "__proto__",
])("refuses the path %s", async (path) => {
  await serveFile();
  expect(await sendRawRequest(`GET ${path} HTTP/1.1\r\n\r\n`)).toMatch(
    /^HTTP\/1.1 404 /,
  );
});

test("refuses other methods", async () => {
  expect((await fetch(await serveFile(), { method: "DELETE" })).status).toBe(
    405,
  );
});

test.each([
  [
    "an oversized request",
    `GET ${PATH} HTTP/1.1\r\nPadding: ${"x".repeat(9000)}\r\n\r\n`,
  ],
  ["a malformed request", "not http\r\n\r\n"],
])("drops %s", async (_name, request) => {
  await serveFile();
  expect(await sendRawRequest(request)).toBe("");
});

test("drops a connection from a host other than the TV", async () => {
  const connectSocket = await serveInMemory();
  expect(connectSocket("192.0.2.9").destroy).toHaveBeenCalled();
});

test("drops the 17th simultaneous connection", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick"] });
  const connectSocket = await serveInMemory();
  const sockets = Array.from({ length: 17 }, () => connectSocket());
  expect(
    sockets.findIndex(({ destroy }) => destroy.mock.calls.length > 0),
  ).toBe(16);
});

test("drops a connection that sends no request for 10 s", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick"] });
  const socket = (await serveInMemory())();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(socket.destroy).toHaveBeenCalled();
});

test("reads the next chunk only after the previous one is written", async () => {
  const readBytes = jest.fn(LARGE_FILE.readBytes);
  const socket = (await serveInMemory({ ...LARGE_FILE, readBytes }))();
  await startTransfer(socket);
  await completeWrite(socket);
  await completeWrite(socket);
  expect(readBytes).toHaveBeenCalledTimes(2);
});

test("does not write after the TV has ended the connection", async () => {
  const socket = (await serveInMemory())();
  await startTransfer(socket);
  socket.emit("end");
  await completeWrite(socket);
  expect(socket.write).toHaveBeenCalledTimes(1);
});

test("aborts the transfer of a file that has become shorter", async () => {
  const response = await fetch(await serveFile({ sizeBytes: 300_000 }));
  await expect(response.arrayBuffer()).rejects.toThrow("terminated");
});

test("close aborts a transfer in progress", async () => {
  const response = await fetch(await serveFile(LARGE_FILE));
  server.close();
  await expect(response.arrayBuffer()).rejects.toThrow("terminated");
});
