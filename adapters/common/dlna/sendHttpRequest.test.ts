import { EventEmitter, once } from "node:events";
import { createServer } from "node:net";

import { NODE_SOCKETS } from "@/dev/node/nodeSockets";

import { sendHttpRequest } from "./sendHttpRequest";

const requestFromServer = async (respond, timeoutMs = 30_000) => {
  const server = createServer((socket) => {
    socket.on("error", () => socket.destroy());
    socket.once("data", () => respond(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${server.address().port}/`;
  return sendHttpRequest(
    NODE_SOCKETS,
    { method: "GET", url },
    { timeoutMs },
  ).finally(() => server.close());
};

test.each([
  [
    "a declared length",
    (socket) => socket.write("HTTP/1.1 200 OK\r\nCONTENT-LENGTH: 4\r\n\r\naño"),
  ],
  [
    "chunks",
    (socket) =>
      socket.write(
        "HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n1\r\na\r\n3\r\nño\r\n0\r\n\r\n",
      ),
  ],
  [
    "the end of the connection",
    (socket) => socket.end("HTTP/1.0 200 OK\r\n\r\naño"),
  ],
])("reads a body delimited by %s", async (_name, respond) => {
  expect((await requestFromServer(respond)).body).toBe("año");
});

test("does not follow a redirect", async () => {
  const response = await requestFromServer((socket) =>
    socket.end("HTTP/1.1 302 Found\r\nLocation: /other\r\n\r\n"),
  );
  expect(response.statusCode).toBe(302);
});

test("rejects a truncated body", async () => {
  await expect(
    requestFromServer((socket) =>
      socket.end("HTTP/1.1 200 OK\r\nContent-Length: 9\r\n\r\nabc"),
    ),
  ).rejects.toThrow("Input ended");
});

test("rejects a response over 256 KB", async () => {
  await expect(
    requestFromServer((socket) =>
      socket.write(`HTTP/1.1 200 OK\r\n\r\n${"x".repeat(300_000)}`),
    ),
  ).rejects.toThrow("maximumBytes");
});

test("times out when the response never completes", async () => {
  await expect(
    requestFromServer((socket) => socket.write("HTTP/1.1 200 OK\r\n"), 50),
  ).rejects.toThrow("timed out");
});

test("times out early when the device does not accept the connection", async () => {
  jest.useFakeTimers();
  const socket = Object.assign(new EventEmitter(), { destroy: jest.fn() });
  const handleError = jest.fn();
  sendHttpRequest(
    { connectTcp: () => socket },
    { method: "GET", url: "http://tv.invalid/" },
    { timeoutMs: 15_000 },
  ).catch(handleError);
  await jest.advanceTimersByTimeAsync(1500);
  jest.useRealTimers();
  expect(handleError.mock.calls).toMatchObject([[{ name: "TimeoutError" }]]);
});

test("skips an interim response", async () => {
  const response = await requestFromServer((socket) =>
    socket.end("HTTP/1.1 100 Continue\r\n\r\nHTTP/1.1 200 OK\r\n\r\nok"),
  );
  expect(response).toMatchObject({ statusCode: 200, body: "ok" });
});
