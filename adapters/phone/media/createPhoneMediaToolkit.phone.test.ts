import { Platform } from "react-native";

import { getCaptionPainterModule } from "@/modules/caption-painter/captionPainterModule";
import { getFfmpegRunnerModule } from "@/modules/ffmpeg-runner/ffmpegRunnerModule";
import { CancellationError } from "@/src/domain/cancellation";
import { StorageFullError } from "@/src/domain/errors";
import { buildClipPlan } from "@/test/support/clipPlans";
import { buildProbe } from "@/test/support/mediaProbes";

import { createPhoneMediaToolkit } from "./createPhoneMediaToolkit";

jest.mock("@/modules/caption-painter/captionPainterModule");
jest.mock("@/modules/ffmpeg-runner/ffmpegRunnerModule");
jest.mock("../dlna/phoneSockets", () => ({
  PHONE_SOCKETS: jest.requireActual("@/dev/node/nodeSockets").NODE_SOCKETS,
}));

const SESSION_ID = 7;
const AUDIO_SOURCE = {
  sourceUri: "content://documents/1",
  audioTrackIndex: 0,
  startMs: 0,
};
const CONVERSION_REQUEST = {
  sourceUri: "content://documents/1",
  outputUri: "app://converted/film.mp4",
  probe: buildProbe("other", "mpeg4", ["aac"]),
  plan: { container: "mp4", videoAction: "transcode", audioActions: ["copy"] },
};

const setUpToolkit = (outputChunks = []) => {
  const nativeModule = {
    resolveLocation: async (uri) =>
      uri.startsWith("content:")
        ? "saf:1.avi"
        : uri.replace("file://", "file:"),
    startSession: jest.fn(async () => SESSION_ID),
    readOutput: async () => outputChunks.shift() ?? null,
    cancelSession: jest.fn(),
    closeSession: jest.fn(async () => ({ exitCode: 0, log: "" })),
    listDecoders: async () => [
      { mimeType: "video/avc", profiles: [8] },
      { mimeType: "video/hevc", profiles: [1] },
    ],
  };
  jest.mocked(getFfmpegRunnerModule).mockReturnValue(nativeModule);
  const files = {
    resolveUri: async (uri) => uri.replace("app://", "file:///documents/"),
    writeFile: async () => undefined,
    deleteFile: async () => undefined,
  };
  return { nativeModule, toolkit: createPhoneMediaToolkit({ files }) };
};

const getCommandLine = (nativeModule) =>
  nativeModule.startSession.mock.lastCall[0].join(" ");

test("content and app URIs reach FFmpeg as native locations", async () => {
  const { nativeModule, toolkit } = setUpToolkit();
  await toolkit.convertMedia(CONVERSION_REQUEST);
  expect(getCommandLine(nativeModule)).toMatch(
    /-i saf:1\.avi .* file:\/documents\/converted\/film\.mp4$/,
  );
});

test("an https source reaches FFmpeg as a loopback URL, with TLS disabled", async () => {
  const { nativeModule, toolkit } = setUpToolkit();
  await toolkit.convertMedia({
    ...CONVERSION_REQUEST,
    sourceUri: "https://media.example/film.avi",
  });
  expect(getCommandLine(nativeModule)).toMatch(
    /-protocol_whitelist http,tcp,crypto .* -i http:\/\/127\.0\.0\.1:\d+\//,
  );
});

test("video is encoded by the platform's hardware encoder", async () => {
  const { nativeModule, toolkit } = setUpToolkit();
  await toolkit.convertMedia(CONVERSION_REQUEST);
  expect(getCommandLine(nativeModule)).toContain(
    Platform.select({ ios: "h264_videotoolbox", android: "h264_mediacodec" }),
  );
});

test("every encoder is tried before a conversion fails", async () => {
  const { nativeModule, toolkit } = setUpToolkit();
  nativeModule.closeSession.mockResolvedValue({
    exitCode: 1,
    log: "configure failed",
  });
  await expect(toolkit.convertMedia(CONVERSION_REQUEST)).rejects.toThrow(
    "configure failed",
  );
  expect(nativeModule.startSession).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 3 }),
  );
});

test("a full disk is reported although FFmpeg exits with 0", async () => {
  const { nativeModule, toolkit } = setUpToolkit();
  nativeModule.closeSession.mockResolvedValue({
    exitCode: 0,
    log: "Error writing trailer: No space left on device",
  });
  await expect(toolkit.convertMedia(CONVERSION_REQUEST)).rejects.toThrow(
    StorageFullError,
  );
});

test("progress is the output time divided by the duration", async () => {
  const { toolkit } = setUpToolkit([
    new TextEncoder().encode("out_time_us=15000000\n"),
  ]);
  const onProgress = jest.fn();
  await toolkit.convertMedia(CONVERSION_REQUEST, { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test("an abort cancels the session", async () => {
  const { nativeModule, toolkit } = setUpToolkit([
    new TextEncoder().encode("out_time_us=1\n"),
  ]);
  const controller = new AbortController();
  await expect(
    toolkit.convertMedia(CONVERSION_REQUEST, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow(CancellationError);
  expect(nativeModule.cancelSession).toHaveBeenCalledWith(SESSION_ID);
});

test("a sample that is split between two reads is reassembled", async () => {
  const bytes = new Uint8Array(Float32Array.of(0.25, -0.5).buffer);
  const { toolkit } = setUpToolkit([bytes.slice(0, 5), bytes.slice(5)]);
  const samples = [];
  for await (const chunk of toolkit.decodeAudio(AUDIO_SOURCE))
    samples.push(...chunk);
  expect(samples).toEqual([0.25, -0.5]);
});

test("ending the iteration early drains and closes the session", async () => {
  const outputChunks = [new Uint8Array(4), new Uint8Array(4)];
  const { nativeModule, toolkit } = setUpToolkit(outputChunks);
  const chunks = toolkit.decodeAudio(AUDIO_SOURCE);
  await chunks.next();
  await chunks.return();
  expect(outputChunks).toEqual([]);
  expect(nativeModule.closeSession.mock.calls).toEqual([[SESSION_ID]]);
});

test("Android's capabilities follow the device's decoders, and iOS has fixed ones", async () => {
  expect(await setUpToolkit().toolkit.getPlaybackCapabilities()).toMatchObject(
    Platform.select({
      ios: { tenBitCodecs: ["hevc"] },
      android: {
        tenBitCodecs: [],
        codecsByContainer: { mp4: ["h264", "hevc"] },
      },
    }),
  );
});

describe("renderClip", () => {
  const CLIP_REQUEST = {
    sourceUri: "content://documents/1",
    outputUri: "app://clips/clip.mp4",
    plan: buildClipPlan(),
  };

  beforeEach(() => {
    jest
      .mocked(getCaptionPainterModule)
      .mockReturnValue({ measureText: () => 100, writePng: jest.fn() });
  });

  test("captions are drawn natively, to file URLs", async () => {
    await setUpToolkit().toolkit.renderClip(CLIP_REQUEST);
    expect(getCaptionPainterModule().writePng.mock.calls[0]).toMatchObject([
      { spans: [{ text: expect.stringContaining("Hello") }] },
      { width: 1280, height: 720 },
      "file:///documents/temporary/clip.mp4-0.png",
    ]);
  });

  test("only H.264 encoders are tried", async () => {
    const { nativeModule, toolkit } = setUpToolkit();
    nativeModule.closeSession.mockResolvedValue({ exitCode: 1, log: "" });
    await expect(toolkit.renderClip(CLIP_REQUEST)).rejects.toThrow("code 1");
    expect(getCommandLine(nativeModule)).toContain("-c:v h264_");
  });
});
