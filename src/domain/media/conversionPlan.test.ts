import fc from "fast-check";

import { IOS_CAPABILITIES } from "@/adapters/phone/media/playbackCapabilities";
import { buildProbe } from "@/test/support/mediaProbes";

import { planAudioTrackCopy, planConversion } from "./conversionPlan";

const BROWSER_CAPABILITIES = {
  codecsByContainer: {
    mp4: ["h264", "vp9", "aac", "mp3"],
    matroska: ["h264", "vp8", "vp9", "aac", "mp3", "vorbis"],
    mp3: ["mp3"],
  },
  tenBitCodecs: ["vp9"],
  unsupportedCodecTags: [],
};

const planForBrowser = (...args) =>
  planConversion(buildProbe(...args), BROWSER_CAPABILITIES);
const planForIos = (...args) =>
  planConversion(buildProbe(...args), IOS_CAPABILITIES);

test("a playable file needs no conversion", () => {
  expect(planForBrowser("matroska", "h264", ["aac"])).toBeNull();
});

test("only the unplayable audio tracks are transcoded", () => {
  expect(planForBrowser("matroska", "h264", ["aac", "dts", "ac3"])).toEqual({
    container: "mp4",
    videoAction: "copy",
    audioActions: ["copy", "transcode", "transcode"],
  });
});

test("unplayable video is transcoded without its playable audio", () => {
  expect(planForBrowser("mp4", "hevc", ["aac"])).toMatchObject({
    videoAction: "transcode",
    audioActions: ["copy"],
  });
});

test.each(["10-bit", "other"])(
  "H.264 with the pixel format %s is transcoded",
  (pixelFormat) => {
    expect(planForBrowser("mp4", { pixelFormat }, []).videoAction).toBe(
      "transcode",
    );
  },
);

test("10-bit video is kept where the platform decodes it", () => {
  expect(
    planForIos("mp4", { codec: "hevc", pixelFormat: "10-bit" }, []),
  ).toBeNull();
});

test("an unsupported container is only remuxed", () => {
  expect(planForIos("matroska", "h264", ["ac3"])).toEqual({
    container: "mp4",
    videoAction: "copy",
    audioActions: ["copy"],
  });
});

test("an unsupported codec tag is only remuxed", () => {
  expect(
    planForIos("mp4", { codec: "hevc", codecTag: "hev1" }, []).videoAction,
  ).toBe("copy");
});

test("MP3 audio in a film is transcoded for iOS, which plays it in MP3 files only", () => {
  expect(planForIos("mp4", "h264", ["mp3"]).audioActions).toEqual([
    "transcode",
  ]);
});

test("Matroska is chosen when it avoids transcoding the video", () => {
  expect(planForBrowser("matroska", "vp8", ["ac3"])).toMatchObject({
    container: "matroska",
    videoAction: "copy",
  });
});

test("video without presentation timestamps is transcoded", () => {
  expect(
    planForBrowser("other", { hasPresentationTimestamps: false }, [])
      .videoAction,
  ).toBe("transcode");
});

test("an audio track without channels is discarded beside a real one", () => {
  const audioTracks = [
    { codec: "mp3", channelCount: 0 },
    { codec: "aac", channelCount: 2 },
  ];
  expect(
    planForBrowser("other", "h264", [], { audioTracks }).audioActions,
  ).toEqual(["discard", "copy"]);
});

test("the only audio track is never discarded", () => {
  const audioTracks = [{ codec: "ac4", channelCount: 0 }];
  expect(
    planForBrowser("other", "h264", [], { audioTracks }).audioActions,
  ).toEqual(["transcode"]);
});

test("a variable-bitrate MP3 is remuxed, which gives it an exact index", () => {
  expect(
    planForBrowser("mp3", null, ["mp3"], { isVariableBitrateMp3: true }),
  ).toMatchObject({ container: "mp4", audioActions: ["copy"] });
});

test("a playable file that needs a remux keeps its codecs", () => {
  expect(
    planForBrowser("matroska", "h264", ["aac"], { needsRemux: true }),
  ).toMatchObject({ videoAction: "copy", audioActions: ["copy"] });
});

test("a file whose timestamps start late is remuxed", () => {
  expect(
    planForBrowser("matroska", "h264", ["aac"], { startMs: 1400 }),
  ).toMatchObject({ videoAction: "copy", audioActions: ["copy"] });
});

test("encoder delay causes no conversion", () => {
  expect(planForBrowser("mp3", null, ["mp3"], { startMs: 138 })).toBeNull();
});

test("an MP4 whose first audio track is disabled is remuxed", () => {
  const audioTracks = [{ codec: "aac", channelCount: 2, isDefault: false }];
  expect(
    planForBrowser("mp4", "h264", [], { audioTracks }).audioActions,
  ).toEqual(["copy"]);
});

test("the result of any plan needs no further conversion", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(planForBrowser, planForIos),
      fc.constantFrom(null, "h264", "hevc", "vp8", "vp9", "mpeg4"),
      fc.array(fc.constantFrom("aac", "mp3", "vorbis", "ac3", "truehd")),
      (planForPlatform, videoCodec, audioCodecs) => {
        const plan = planForPlatform("other", videoCodec, audioCodecs);
        const secondPlan = planForPlatform(
          plan.container,
          plan.videoAction === "transcode" ? "h264" : videoCodec,
          audioCodecs.map((codec, index) =>
            plan.audioActions[index] === "transcode" ? "aac" : codec,
          ),
        );
        expect(secondPlan).toBeNull();
      },
    ),
  );
});

test("an audio track copy keeps the video and one audio track", () => {
  expect(
    planAudioTrackCopy(buildProbe("mp4", "h264", ["aac", "aac"]), 1),
  ).toEqual({
    container: "mp4",
    videoAction: "copy",
    audioActions: ["discard", "copy"],
  });
});
