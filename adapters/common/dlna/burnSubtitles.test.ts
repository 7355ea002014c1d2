import { CancellationError } from "@/src/domain/cancellation";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import { connectMockRenderer } from "@/test/support/dlna/connectMockRenderer";
import {
  buildCastRequest,
  buildPresentation,
} from "@/test/support/dlna/documents";
import { waitUntil } from "@/test/support/dlna/waitUntil";

const BURN_REQUEST = buildCastRequest({ shouldBurnSubtitles: true });

test("a TV that never requests the subtitles plays a burned copy from the start position", async () => {
  const { tv, connection } = await connectMockRenderer({
    readsSubtitles: false,
  });
  await connection.loadMedia(buildCastRequest({ startMs: 21_000 }));
  expect(await (await fetch(tv.loads.at(-1).mediaUrl)).text()).toBe("burned");
  expect(tv.position).toBe("00:00:21");
});

test.each([
  ["a TV that requests the subtitles", { readsSubtitles: true }, {}],
  [
    "an LG TV, which may request them later",
    { manufacturer: "LG Electronics" },
    {},
  ],
  [
    "a TV that lists SRT",
    { sink: "http-get:*:video/mp4:*,http-get:*:text/srt:*" },
    {},
  ],
  ["a speaker", { sink: "http-get:*:audio/mpeg:*" }, {}],
  [
    "media without tracks",
    {},
    { presentation: buildPresentation({ hasTracks: false }) },
  ],
  [
    "a live stream",
    {},
    { uri: "http://stream.invalid/live.m3u8", durationMs: 0 },
  ],
])("nothing is burned in for %s", async (_name, rendererOptions, request) => {
  const { connection, media } = await connectMockRenderer({
    readsSubtitles: false,
    ...rendererOptions,
  });
  await connection.loadMedia(buildCastRequest(request));
  expect(media.renderClip).not.toHaveBeenCalled();
});

test("a burned copy is sent without a subtitle file", async () => {
  const { tv, connection } = await connectMockRenderer();
  await connection.loadMedia(BURN_REQUEST);
  expect(tv.loads).toMatchObject([{ subtitleUrl: "" }]);
});

test("tracks and offsets are disabled for a burned copy", async () => {
  const { connection } = await connectMockRenderer();
  const reason = expect.stringContaining("part of the picture");
  expect(await connection.loadMedia(BURN_REQUEST)).toMatchObject({
    limitations: { trackChoice: reason, offset: reason },
    canBurnSubtitles: false,
  });
});

test("the copy is deleted when the TV is lost", async () => {
  const { tv, connection, files } = await connectMockRenderer();
  await connection.loadMedia(BURN_REQUEST);
  expect(await files.listFiles("temporary")).toHaveLength(1);
  tv.close();
  await waitUntil(
    async () => (await files.listFiles("temporary")).length === 0,
  );
});

test("too little free space is refused before rendering", async () => {
  const { connection, files, media } = await connectMockRenderer();
  files.getFreeBytes = async () => 1000;
  await expect(connection.loadMedia(BURN_REQUEST)).rejects.toThrow(
    /Not enough storage.*Free up [\d.]+ MB/,
  );
  expect(media.renderClip).not.toHaveBeenCalled();
});

test("Cancel aborts the render", async () => {
  const { connection, media } = await connectMockRenderer();
  const controller = new AbortController();
  media.renderClip.mockImplementation((_request, { signal }) =>
    rejectOnAbort(new Promise(() => controller.abort()), signal),
  );
  await expect(
    connection.loadMedia(BURN_REQUEST, { signal: controller.signal }),
  ).rejects.toThrow(CancellationError);
});
