import { randomUUID } from "node:crypto";

import { createHttpApi } from "@/adapters/common/api/createHttpApi";
import { startTemporaryBackend } from "@/dev/server/startTemporaryBackend";
import { createFakeApi } from "@/dev/stand-ins/createFakeApi";
import { encodeDevReceipt } from "@/dev/stand-ins/devReceipt";
import {
  practiceTrackSchema,
  practiceVideoSchema,
} from "@/src/data/apiContract";
import { CancellationError } from "@/src/domain/cancellation";
import { FIXTURE_MANIFEST_PATH } from "@/test/support/server/backends";

const FUTURE_TIMESTAMP = "2099-01-01T00:00:00.000Z";
const PAST_TIMESTAMP = "2020-01-01T00:00:00.000Z";
const REQUEST = { texts: ["Hello", "Two\nlines"], source: "en", target: "es" };

const expectRefusal = (call, status) =>
  expect(call).rejects.toMatchObject({
    name: "ApiRefusalError",
    status,
    message: expect.stringMatching(/\w/),
  });

let backend;

beforeAll(async () => {
  backend = await startTemporaryBackend({
    lessonManifestPath: FIXTURE_MANIFEST_PATH,
  });
});

afterAll(() => backend.stop());

const createRealApi = () => {
  const installId = randomUUID();
  return createHttpApi({
    backendUrl: backend.url,
    getInstallId: async () => installId,
  });
};

describe.each([
  ["the fake Api", createFakeApi],
  ["the real server", createRealApi],
])("%s", (_name, createApi) => {
  let api;

  const verifyPurchase = (expiresAt) =>
    api.verifyReceipt({
      store: "google",
      receipt: encodeDevReceipt({ purchaseId: randomUUID(), expiresAt }),
    });

  beforeEach(() => {
    api = createApi();
  });

  test.each([
    [{}, ["A2", "B1"]],
    [{ level: "", topic: "" }, ["A2", "B1"]],
    [{ level: "B1" }, ["B1"]],
    [{ topic: "Food" }, ["A2"]],
    [{ level: "B1", topic: "Food" }, []],
  ])("lists lessons for the filter %j", async (filter, expectedLevels) => {
    const videos = practiceVideoSchema
      .array()
      .parse(await api.listPracticeVideos(filter));
    expect(videos.map((video) => video.level)).toEqual(expectedLevels);
  });

  test("lists the original track and then the advertised translations", async () => {
    const [video] = await api.listPracticeVideos({});
    const [original, ...translations] = practiceTrackSchema
      .array()
      .parse(await api.listPracticeTracks(video.id));
    expect(original).toMatchObject({
      language: video.sourceLang,
      isOriginal: true,
    });
    expect(translations.map((track) => track.language).sort()).toEqual(
      video.translationLangs.sort(),
    );
  });

  test("refuses an unknown lesson", () =>
    expectRefusal(api.listPracticeTracks("no/such lesson"), 404));

  test("rejects a call whose signal is aborted", () =>
    expect(api.listPracticeVideos({}, AbortSignal.abort())).rejects.toThrow(
      CancellationError,
    ));

  test("grants premium for a current receipt", async () => {
    expect(await verifyPurchase(FUTURE_TIMESTAMP)).toEqual({
      premium: true,
      expiresAt: FUTURE_TIMESTAMP,
    });
  });

  test("denies premium for an expired receipt", async () => {
    expect(await verifyPurchase(PAST_TIMESTAMP)).toMatchObject({
      premium: false,
    });
  });

  test("refuses an invalid receipt", () =>
    expectRefusal(
      api.verifyReceipt({ store: "apple", receipt: "invalid" }),
      422,
    ));

  test("refuses to translate for a free install", () =>
    expectRefusal(api.translateTexts(REQUEST), 403));

  describe("for a premium install", () => {
    beforeEach(() => verifyPurchase(FUTURE_TIMESTAMP));

    test.each(["en", "und"])(
      "translates each text from %s in order",
      async (source) => {
        expect(await api.translateTexts({ ...REQUEST, source })).toEqual({
          results: ["[es] Hello", "[es] Two\nlines"],
        });
      },
    );

    test("translates 500 characters", async () => {
      const text = "語".repeat(500);
      expect(await api.translateTexts({ ...REQUEST, texts: [text] })).toEqual({
        results: [`[es] ${text}`],
      });
    });

    test("refuses 501 characters", () =>
      expectRefusal(
        api.translateTexts({ ...REQUEST, texts: ["a".repeat(500), "b"] }),
        400,
      ));

    test("refuses an unsupported target language", () =>
      expectRefusal(api.translateTexts({ ...REQUEST, target: "tlh" }), 400));
  });
});
