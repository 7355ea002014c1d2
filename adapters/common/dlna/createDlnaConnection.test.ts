import { CancellationError } from "@/src/domain/cancellation";
import { connectMockRenderer } from "@/test/support/dlna/connectMockRenderer";
import {
  buildCastRequest,
  buildPresentation,
} from "@/test/support/dlna/documents";
import { waitUntil } from "@/test/support/dlna/waitUntil";

const startCast = async (request = {}, rendererOptions = {}) => {
  const cast = await connectMockRenderer(rendererOptions);
  const capabilities = await cast.connection.loadMedia(
    buildCastRequest(request),
  );
  return { ...cast, capabilities };
};

describe("loading", () => {
  test("serves the file to the TV", async () => {
    const { tv } = await startCast();
    expect(await (await fetch(tv.loads[0].mediaUrl)).text()).toBe("original");
  });

  test("seeks to the start position after Play", async () => {
    const { tv } = await startCast({ startMs: 21_000 });
    expect(tv.actions.filter((action) => !action.startsWith("Get"))).toEqual([
      "Stop",
      "SetAVTransportURI",
      "Play",
      "Seek",
    ]);
    expect(tv.position).toBe("00:00:21");
  });

  test("repeats a start seek that the TV ignores", async () => {
    const { tv, connection } = await connectMockRenderer();
    jest.spyOn(tv.handlers, "Seek").mockReturnValueOnce(undefined);
    await connection.loadMedia(buildCastRequest({ startMs: 21_000 }));
    expect(tv.position).toBe("00:00:21");
  });

  test("reports the start position that a TV cannot seek to", async () => {
    const { tv, connection, statuses } = await connectMockRenderer();
    tv.handlers.Seek = () => void (tv.position = "00:00:02");
    await connection.loadMedia(buildCastRequest({ startMs: 41_000 }));
    await waitUntil(() => statuses.at(-1).positionMs === 2000);
    expect(statuses.at(-1)).toMatchObject({
      missedStartMs: 41_000,
      isSeekable: false,
    });
  });

  test("plays on a TV that refuses to report its position", async () => {
    const { tv, connection } = await connectMockRenderer();
    delete tv.handlers.GetPositionInfo;
    await connection.loadMedia(buildCastRequest({ startMs: 21_000 }));
    expect(tv).toMatchObject({ state: "PLAYING", position: "00:00:21" });
  });

  test("sends both tracks as one file", async () => {
    const { tv } = await startCast();
    expect(tv.loads[0].srt).toContain(
      "00:00:05,600 --> 00:00:07,600\nZeile 1\nLine 1\n",
    );
  });

  test("announces the subtitles in Samsung's header", async () => {
    const { tv } = await startCast();
    const { headers } = await fetch(tv.loads[0].mediaUrl, { method: "HEAD" });
    expect(headers.get("CaptionInfo.sec")).toBe(tv.loads[0].subtitleUrl);
  });

  test("passes a stream's own URL to the TV", async () => {
    const uri = "http://stream.invalid/film.mp4?a=1&b=2";
    const { tv } = await startCast({ uri });
    expect(tv.loads[0]).toMatchObject({
      mediaUrl: uri,
      srt: expect.stringContaining("Zeile 1"),
    });
  });

  test("names the TV that refuses the media", async () => {
    const { tv, connection } = await connectMockRenderer();
    delete tv.handlers.SetAVTransportURI;
    await expect(connection.loadMedia(buildCastRequest())).rejects.toThrow(
      "Living room couldn't play this",
    );
  });

  test("can be cancelled while the TV does not respond", async () => {
    const { tv, connection } = await connectMockRenderer();
    const controller = new AbortController();
    tv.handlers.Play = () => new Promise(() => controller.abort());
    await expect(
      connection.loadMedia(buildCastRequest(), { signal: controller.signal }),
    ).rejects.toThrow(CancellationError);
    await expect(fetch(tv.loads[0].mediaUrl)).rejects.toThrow("fetch failed");
  });

  test("lists what the TV cannot do", async () => {
    const { capabilities } = await startCast();
    expect(Object.keys(capabilities.limitations)).toEqual([
      "speed",
      "autoModes",
      "style",
      "listenFirst",
    ]);
  });
});

describe("commands", () => {
  test("five quick steps move five lines", async () => {
    const { tv, connection, statuses } = await startCast();
    for (let index = 0; index < 5; index++)
      connection.sendCommand({ type: "step", step: "next" });
    const statusCount = statuses.length;
    await waitUntil(() => statuses.length > statusCount);
    expect(tv.position).toBe("00:00:25");
    expect(statuses.at(-1).currentCueIndex).toBe(4);
  });

  test("Repeat line resumes a paused TV", async () => {
    const { tv, connection } = await startCast({ startMs: 12_000 });
    connection.sendCommand({ type: "pause" });
    await waitUntil(() => tv.state === "PAUSED_PLAYBACK");
    connection.sendCommand({ type: "step", step: "repeat" });
    await waitUntil(() => tv.state === "PLAYING");
    expect(tv.position).toBe("00:00:10");
  });

  test("Play after the end loads the media again", async () => {
    const { tv, connection, statuses } = await startCast({ startMs: 59_000 });
    tv.handlers.Stop();
    await waitUntil(() => statuses.at(-1).hasEnded);
    connection.sendCommand({ type: "play" });
    await waitUntil(() => tv.state === "PLAYING");
    expect(tv.loads).toHaveLength(2);
  });
});

describe("an offset change", () => {
  const changeOffsets = async ({ tv, connection, statuses }, offsetsMs) => {
    for (const offsetMs of offsetsMs)
      connection.setPresentation(buildPresentation({ offsetMs }));
    await waitUntil(() => tv.loads.length > 1 && !statuses.at(-1).isBuffering);
  };

  test("reloads once, with the last offset", async () => {
    const cast = await startCast();
    await changeOffsets(cast, [-1000, -2000, -3000]);
    expect(cast.tv.loads).toHaveLength(2);
    expect(cast.tv.loads[1].srt).toContain(
      "00:00:02,600 --> 00:00:04,600\nZeile 1\n",
    );
  });

  test("keeps the position and the pause", async () => {
    const cast = await startCast({ startMs: 21_000 });
    cast.connection.sendCommand({ type: "pause" });
    await changeOffsets(cast, [1000]);
    expect(cast.tv).toMatchObject({
      position: "00:00:21",
      state: "PAUSED_PLAYBACK",
    });
  });

  test("invalidates the previous URL", async () => {
    const cast = await startCast();
    await changeOffsets(cast, [1000]);
    await expect(fetch(cast.tv.loads[0].mediaUrl)).rejects.toThrow(
      "fetch failed",
    );
  });
});

describe("ending", () => {
  test("disconnect stops the TV and closes the server", async () => {
    const { tv, connection } = await startCast();
    connection.disconnect();
    await waitUntil(() => tv.state === "STOPPED");
    await expect(fetch(tv.loads[0].mediaUrl)).rejects.toThrow("fetch failed");
  });

  test("a stop on the TV keeps the last position", async () => {
    const { tv, statuses, endReasons } = await startCast({ startMs: 21_000 });
    tv.handlers.Stop();
    await waitUntil(() => endReasons.length > 0);
    expect([endReasons, statuses.at(-1).positionMs]).toEqual([
      ["stoppedOnTv"],
      21_000,
    ]);
  });

  test("an unreachable TV is reported as lost", async () => {
    const { tv, endReasons } = await startCast();
    tv.close();
    await waitUntil(() => endReasons.length > 0);
    expect(endReasons).toEqual(["lost"]);
  });

  test("one failed request does not end the cast", async () => {
    const { tv, statuses, endReasons } = await startCast();
    jest
      .spyOn(tv.handlers, "GetTransportInfo")
      .mockRejectedValueOnce(new Error("busy"));
    tv.position = "00:00:09";
    await waitUntil(() => statuses.at(-1).positionMs === 9000);
    expect(endReasons).toEqual([]);
  });
});
