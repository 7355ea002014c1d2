import { startPlayback } from "./startPlayback";

const START_MS = 41_000;

/** After Play, the renderer reports `positionMs` whatever it is told. */
const startOnRenderer = async ({ positionMs, acceptsSeek }) => {
  let report = { state: "stopped", positionMs: 0, durationMs: 0 };
  const transport = {
    stop: jest.fn(),
    setSource: jest.fn(),
    async play() {
      report = { state: "playing", positionMs, durationMs: 60_000 };
    },
    seekTo: async () => acceptsSeek,
    fetchReport: async () => report,
  };
  const [result] = await Promise.all([
    startPlayback(transport, {}, START_MS),
    jest.runAllTimersAsync(),
  ]);
  return result;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["lands on an earlier keyframe", 35_000, true, true],
  ["ignores the seek", 2000, true, false],
  ["accepts the seek and reports no position", null, true, true],
  ["refuses the seek and reports no position", null, false, false],
])(
  "hasReachedStart for a renderer that %s",
  async (_name, positionMs, acceptsSeek, expected) => {
    expect(await startOnRenderer({ positionMs, acceptsSeek })).toEqual({
      hasReachedStart: expected,
    });
  },
);

test("rejects when the renderer stays at position 0", async () => {
  await expect(
    startOnRenderer({ positionMs: 0, acceptsSeek: true }),
  ).rejects.toThrow("remains at position 0");
});
