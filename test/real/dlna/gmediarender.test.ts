import { execFileSync } from "node:child_process";
import path from "node:path";
import { text } from "node:stream/consumers";
import which from "which";

import { createNodeFileStore } from "@/dev/node/createNodeFileStore";
import {
  buildCastRequest,
  buildPresentation,
} from "@/test/support/dlna/documents";
import { waitUntil } from "@/test/support/dlna/waitUntil";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { createIsolatedNetwork, INTERFACE_NAME } from "./createIsolatedNetwork";
import { startPhone } from "./startPhone";

// Positions are minutes apart, so playback cannot reach one before `waitUntil` times out: only a seek can.
const FILM_REQUEST = buildCastRequest({
  title: "Tom & <Jerry>",
  durationMs: 600_000,
  presentation: buildPresentation({ hasTracks: false }),
});
const SHORT_FILM_REQUEST = buildCastRequest({
  uri: "app://media/short.mp4",
  durationMs: 30_000,
});

const rootDirectory = createTemporaryDirectory();
const files = createNodeFileStore(rootDirectory);
let network;
let renderer;
let phone;
let devices;

const runFfmpeg = (args) =>
  execFileSync(which.sync("ffmpeg"), ["-v", "error", ...args]);

const createBlackFilm = async ({ uri, durationMs }) => {
  const outputPath = path.join(createTemporaryDirectory(), "film.mp4");
  const options = `-f lavfi -i color=black:s=160x90:r=2 -f lavfi -i anullsrc=r=8000:cl=mono -t ${durationMs / 1000} -preset ultrafast -g 2`;
  runFfmpeg([...options.split(" "), outputPath]);
  await files.copyFile(outputPath, uri);
};

const fetchState = () =>
  phone.callMethod("queryRenderer", {
    action: "GetTransportInfo",
    field: "CurrentTransportState",
  });
const fetchPosition = () =>
  phone.callMethod("queryRenderer", {
    action: "GetPositionInfo",
    field: "RelTime",
  });
const fetchMediaUrl = () =>
  phone.callMethod("queryRenderer", {
    action: "GetMediaInfo",
    field: "CurrentURI",
  });
const waitForPlaybackPast = (positionMs) =>
  waitUntil(() => phone.statuses.at(-1)?.positionMs > positionMs);

/** Returns the HTTP status, or the code of the network error. */
const requestFromTv = (url) => {
  const script = `fetch(process.argv[1], { method: "HEAD" }).then(({ status }) => status, ({ cause }) => cause.code).then((result) => process.stdout.write(String(result)))`;
  return text(
    network.spawnProcess("tv", [process.execPath, "-e", script, url]).stdout,
  );
};

const startFilm = async (overrides = {}) => {
  const request = { ...FILM_REQUEST, ...overrides };
  await phone.callMethod("loadMedia", request);
  await waitForPlaybackPast(request.startMs);
};

beforeAll(() =>
  Promise.all([FILM_REQUEST, SHORT_FILM_REQUEST].map(createBlackFilm)),
);

beforeEach(async () => {
  network = createIsolatedNetwork();
  renderer = network.spawnProcess(
    "tv",
    [
      which.sync("gmediarender"),
      "--interface-name",
      INTERFACE_NAME,
      "--friendly-name",
      "Test TV",
    ],
    { stdio: "ignore" },
  );
  phone = startPhone(network, rootDirectory);
  await waitUntil(async () => {
    devices = await phone.callMethod("discover");
    return devices.length > 0;
  });
  await phone.callMethod("connect", devices[0].id);
});

afterEach(() => network?.destroy());

test("discovers the renderer", () => {
  expect(devices).toMatchObject([{ name: "Test TV", kind: "dlna" }]);
});

test("plays from the phone's position", async () => {
  await startFilm({ startMs: 120_000 });
  expect(await fetchPosition()).toMatch(/^0:02:/);
});

test("seeks", async () => {
  await startFilm();
  await phone.callMethod("sendCommand", { type: "seek", positionMs: 420_000 });
  await waitForPlaybackPast(420_000);
  expect(await fetchPosition()).toMatch(/^0:07:/);
});

test("pauses and resumes", async () => {
  await startFilm();
  await phone.callMethod("sendCommand", { type: "pause" });
  await waitUntil(async () => (await fetchState()) === "PAUSED_PLAYBACK");
  const { positionMs } = phone.statuses.at(-1);
  await phone.callMethod("sendCommand", { type: "play" });
  await waitForPlaybackPast(positionMs + 1000);
  expect(await fetchState()).toBe("PLAYING");
});

test("reports the end of the film", async () => {
  await startFilm();
  await phone.callMethod("sendCommand", { type: "seek", positionMs: 598_000 });
  await waitUntil(() => phone.statuses.at(-1).hasEnded);
  expect(phone.endReasons).toEqual([]);
});

test("reloads at the same position when the tracks change", async () => {
  await startFilm({ startMs: 120_000 });
  const previousUrl = await fetchMediaUrl();
  await phone.callMethod("setPresentation", buildPresentation());
  await waitUntil(async () => (await fetchMediaUrl()) !== previousUrl);
  await waitForPlaybackPast(phone.statuses.at(-1).positionMs + 1000);
  expect(await fetchPosition()).toMatch(/^0:02:/);
});

test("refuses the TV any other path", async () => {
  await startFilm();
  const url = await fetchMediaUrl();
  const results = await Promise.all(
    [url, new URL("/media.mp4", url).href].map(requestFromTv),
  );
  expect(results).toEqual(["200", "404"]);
});

test("stops the renderer and ends its access", async () => {
  await startFilm();
  const url = await fetchMediaUrl();
  await phone.callMethod("disconnect");
  await waitUntil(async () => (await fetchState()) === "STOPPED");
  expect(await requestFromTv(url)).toBe("ECONNREFUSED");
});

test.each([
  ["is killed", () => renderer.kill("SIGKILL")],
  ["leaves the network", () => network.removeTvAddress()],
])("keeps the position when the renderer %s", async (_name, breakRenderer) => {
  await startFilm({ startMs: 120_000 });
  breakRenderer();
  await waitUntil(() => phone.endReasons.length > 0);
  expect(phone.endReasons).toEqual(["lost"]);
  expect(phone.statuses.at(-1).positionMs).toBeGreaterThan(120_000);
});

test("fails to load a stream that the renderer cannot fetch", async () => {
  // Nothing listens on this port of the phone's namespace.
  const request = {
    ...FILM_REQUEST,
    uri: "http://192.0.2.1:9/film.mp4",
    startMs: 120_000,
  };
  await expect(phone.callMethod("loadMedia", request)).rejects.toThrow(
    "Test TV couldn't play this",
  );
});

describe("since gmediarender never requests subtitles", () => {
  const countBrightPixels = (filePath, time) =>
    runFfmpeg([
      "-ss",
      time,
      "-i",
      filePath,
      ..."-frames:v 1 -pix_fmt gray -f rawvideo -".split(" "),
    ]).filter((luma) => luma > 128).length;

  test("plays a copy with text in the picture, then deletes it", async () => {
    await startFilm(SHORT_FILM_REQUEST);
    const [copyUri] = await files.listFiles("temporary");
    const copyPath = await files.resolveUri(copyUri);
    expect(countBrightPixels(copyPath, "3")).toBe(0);
    expect(countBrightPixels(copyPath, "6.5")).toBeGreaterThan(100);
    expect(phone.progressFractions.at(-1)).toBeGreaterThan(0.9);

    await phone.callMethod("disconnect");
    await waitUntil(async () => (await files.getFileSize(copyUri)) === null);
  });
});
