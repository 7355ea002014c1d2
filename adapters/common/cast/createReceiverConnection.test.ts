import { createNodeFileStore } from "@/dev/node/createNodeFileStore";
import {
  MAX_CONTROL_MESSAGE_BYTES,
  MAX_READ_BYTES,
} from "@/src/data/castProtocol";
import { buildLoadedTrack } from "@/test/support/records";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { createReceiverConnection } from "./createReceiverConnection";
import { encodeMessage } from "./jsonMessages";

const FILM_URI = "app://media/film.mp4";
const OTHER_URI = "app://media/other.mp4";
const TRACK = buildLoadedTrack([[0, 1000, "Hallo"]]);
const PRESENTATION = { tracks: { a: TRACK, b: null }, settings: {} };
const STATUS = {
  isPlaying: true,
  isRepeatPending: false,
  hasEnded: false,
  positionMs: 0,
  currentCueIndex: null,
  durationMs: 1000,
  isSeekable: true,
  isBuffering: false,
  isAutoplayBlocked: false,
};

const connections = [];
afterEach(() => {
  connections.splice(0).forEach((connection) => connection.disconnect());
  jest.useRealTimers();
});

/** Loads `uri` on a scripted TV. */
const connectToTv = async (uri = FILM_URI) => {
  const files = createNodeFileStore(createTemporaryDirectory());
  await files.writeFile(FILM_URI, Buffer.from("0123456789"));
  await files.writeFile(OTHER_URI, Buffer.from("private"));
  const phoneMessages = [];
  const events = [];
  let receiveBytes;
  let resolveRead;

  const sendFromTv = (message) => receiveBytes(encodeMessage(message));
  const link = {
    closed: new Promise(() => {}),
    close: jest.fn(),
    file: {
      sendMessage: (bytes) => resolveRead?.(Buffer.from(bytes).toString()),
    },
    control: {
      receiveMessages: (_maxBytes, listener) => (receiveBytes = listener),
      sendMessage(bytes) {
        const message = JSON.parse(Buffer.from(bytes).toString());
        phoneMessages.push(message);
        if (message.type === "load")
          void Promise.resolve().then(() =>
            sendFromTv({
              type: "status",
              loadId: message.loadId,
              status: STATUS,
            }),
          );
      },
    },
  };
  const readFromTv = (request) =>
    new Promise((resolve) => {
      resolveRead = resolve;
      sendFromTv({ type: "read", ...request });
    });

  const connection = createReceiverConnection(link, "TV", files);
  connections.push(connection);
  await connection.loadMedia({
    uri,
    title: "Film",
    startMs: 0,
    presentation: PRESENTATION,
  });
  connection.addListener((event) => events.push(event));
  return { connection, phoneMessages, events, sendFromTv, readFromTv };
};

test("tells the TV a file's size but not its URI", async () => {
  const { phoneMessages } = await connectToTv();
  expect(phoneMessages.at(-1).source).toEqual({ sizeBytes: 10 });
});

test("reads only the file that is being cast", async () => {
  const { readFromTv } = await connectToTv();
  expect(await readFromTv({ offset: 2, length: 3, uri: OTHER_URI })).toBe(
    "234",
  );
});

test("returns no bytes beyond the end of the file", async () => {
  const { readFromTv } = await connectToTv();
  expect(await readFromTv({ offset: 8, length: 100 })).toBe("89");
  expect(await readFromTv({ offset: 10, length: 100 })).toBe("");
});

test("ends access to a file when a stream replaces it", async () => {
  const { connection, readFromTv } = await connectToTv();
  await connection.loadMedia({
    uri: "https://media.example/a.mp4",
    presentation: PRESENTATION,
  });
  expect(await readFromTv({ offset: 0, length: 5 })).toBe("");
});

test.each([
  { offset: -1, length: 1 },
  { offset: 0, length: MAX_READ_BYTES + 1 },
])("ignores the invalid read %j", async (request) => {
  const { sendFromTv, readFromTv } = await connectToTv();
  sendFromTv({ type: "read", ...request });
  expect(await readFromTv({ offset: 5, length: 1 })).toBe("5");
});

test("disconnects a TV that overlaps its reads", async () => {
  const { readFromTv, events } = await connectToTv();
  void readFromTv({ offset: 0, length: 1 });
  await readFromTv({ offset: 1, length: 1 });
  expect(events).toEqual([{ type: "closed", reason: "failed" }]);
});

test("ignores a status about replaced media", async () => {
  const { sendFromTv, events } = await connectToTv();
  sendFromTv({ type: "status", loadId: 0, status: STATUS });
  expect(events).toEqual([]);
});

test("sends an offset change without the cues", async () => {
  const { connection, phoneMessages } = await connectToTv();
  phoneMessages.length = 0;
  connection.setPresentation({
    ...PRESENTATION,
    tracks: { a: { ...TRACK, offsetMs: 500 }, b: null },
  });
  expect(phoneMessages).toEqual([
    { type: "settings", settings: {}, offsetsMs: { a: 500, b: 0 } },
  ]);
});

test("refuses a track over the message limit", async () => {
  const { connection } = await connectToTv();
  const track = buildLoadedTrack([
    [0, 1000, "a".repeat(MAX_CONTROL_MESSAGE_BYTES)],
  ]);
  expect(() =>
    connection.setPresentation({
      ...PRESENTATION,
      tracks: { a: track, b: null },
    }),
  ).toThrow("too large");
});

test("reports a loss 4 s after the TV's last message", async () => {
  jest.useFakeTimers();
  const { sendFromTv, events } = await connectToTv();
  jest.advanceTimersByTime(3000);
  sendFromTv({ type: "heartbeat" });
  jest.advanceTimersByTime(3999);
  expect(events).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(events).toEqual([{ type: "closed", reason: "lost" }]);
});
