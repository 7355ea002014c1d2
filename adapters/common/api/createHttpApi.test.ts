import { once } from "node:events";
import { createServer } from "node:http";

import { ApiOfflineError } from "@/src/domain/apiErrors";
import { CancellationError } from "@/src/domain/cancellation";

import { createHttpApi } from "./createHttpApi";

const getInstallId = async () => "install-1";

let server;
let api;

const waitForRequest = async () => {
  const [request, response] = await once(server, "request");
  return { request, response };
};

const mockResponse = (status, body) =>
  server.on("request", (_request, response) =>
    response.writeHead(status).end(body),
  );

beforeEach(async () => {
  server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  api = createHttpApi({
    backendUrl: `http://127.0.0.1:${server.address().port}`,
    getInstallId,
  });
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test("a request carries the install id", async () => {
  mockResponse(200, "[]");
  const [{ request }] = await Promise.all([
    waitForRequest(),
    api.listPracticeVideos({}),
  ]);
  expect(request.headers["x-install-id"]).toBe("install-1");
});

test("a topic is escaped in the query", async () => {
  mockResponse(200, "[]");
  const [{ request }] = await Promise.all([
    waitForRequest(),
    api.listPracticeVideos({ topic: "Food & drink" }),
  ]);
  expect(request.url).toBe("/practice?level=&topic=Food+%26+drink");
});

test("a stalled response times out after 15 s", async () => {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  const handleError = jest.fn();
  const call = api.listPracticeVideos({}).catch(handleError);
  (await waitForRequest()).response.write("[");

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await call;
  expect(handleError).toHaveBeenCalledWith(expect.any(ApiOfflineError));
});

test("aborting a request in progress is a cancellation", async () => {
  const controller = new AbortController();
  const call = api.listPracticeVideos({}, controller.signal);
  await waitForRequest();
  controller.abort();
  await expect(call).rejects.toThrow(CancellationError);
});

test("a dropped connection counts as offline", async () => {
  server.on("request", (request) => request.socket.destroy());
  await expect(api.listPracticeVideos({})).rejects.toThrow(ApiOfflineError);
});

test.each([200, 403, 502])(
  "an HTML page with status %d counts as offline",
  async (status) => {
    mockResponse(status, "<html>Sign in to Wi-Fi</html>");
    await expect(api.listPracticeVideos({})).rejects.toThrow(ApiOfflineError);
  },
);

test("a 4xx response is a refusal with its message", async () => {
  mockResponse(429, JSON.stringify({ message: "Slow down" }));
  await expect(api.listPracticeVideos({})).rejects.toMatchObject({
    name: "ApiRefusalError",
    status: 429,
    message: "Slow down",
  });
});

test("a 5xx response keeps its message and is not a refusal", async () => {
  mockResponse(503, JSON.stringify({ message: "Try again later" }));
  await expect(api.listPracticeVideos({})).rejects.toMatchObject({
    name: "UserFacingError",
    message: "Try again later",
  });
});

test("a translation with a missing result is rejected", async () => {
  mockResponse(200, JSON.stringify({ results: ["uno"] }));
  await expect(
    api.translateTexts({ texts: ["one", "two"], source: "en", target: "es" }),
  ).rejects.toThrow(ApiOfflineError);
});

test("a build without a backend address says so", async () => {
  await expect(
    createHttpApi({ backendUrl: "", getInstallId }).listPracticeVideos({}),
  ).rejects.toThrow("built without a server address");
});
