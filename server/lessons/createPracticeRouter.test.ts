import { readFileSync } from "node:fs";
import { z } from "zod";

import {
  startTemporaryBackend,
  type TemporaryBackend,
} from "@/dev/server/startTemporaryBackend";
import {
  practiceTrackSchema,
  practiceVideoSchema,
} from "@/src/data/apiContract";
import { FIXTURE_MANIFEST_PATH } from "@/test/support/server/backends";
import { fetchJson } from "@/test/support/server/requests";

let backend: TemporaryBackend;

const fetchVideos = async (query: string, init?: RequestInit) =>
  z
    .array(practiceVideoSchema)
    .parse((await fetchJson(`${backend.url}/practice${query}`, init)).body);

beforeAll(async () => {
  backend = await startTemporaryBackend({
    lessonManifestPath: FIXTURE_MANIFEST_PATH,
    settings: { TRUSTED_PROXY_COUNT: "1" },
  });
});
afterAll(() => backend.stop());

test.each([
  ["", ["fixture_coffee", "fixture_train"]],
  ["?level=&topic=", ["fixture_coffee", "fixture_train"]],
  ["?level=B1", ["fixture_train"]],
  ["?topic=Food", ["fixture_coffee"]],
  ["?level=B1&topic=Food", []],
])("lists /practice%s in level order", async (query, expectedIds) => {
  expect((await fetchVideos(query)).map((video) => video.id)).toEqual(
    expectedIds,
  );
});

test.each(["?level=Z9", "?topic=Food&topic=Travel"])(
  "refuses the filter %s",
  async (query) => {
    expect((await fetchJson(`${backend.url}/practice${query}`)).status).toBe(
      400,
    );
  },
);

test.each([
  ["gzip", "gzip"],
  ["identity", null],
])(
  "sends the catalogue to a client that accepts %s",
  async (acceptedEncoding, expectedEncoding) => {
    const { headers, body } = await fetchJson(`${backend.url}/practice`, {
      headers: { "Accept-Encoding": acceptedEncoding },
    });

    expect([headers.get("Content-Encoding"), body.length]).toEqual([
      expectedEncoding,
      2,
    ]);
  },
);

test("responds 304 when the catalogue is unchanged", async () => {
  const { headers } = await fetchJson(`${backend.url}/practice`);

  const response = await fetch(`${backend.url}/practice`, {
    cache: "no-cache",
    headers: { "If-None-Match": headers.get("ETag") ?? "" },
  });

  expect(response.status).toBe(304);
});

test("includes a lesson's metadata", async () => {
  expect(await fetchVideos("?level=A2")).toMatchObject([
    {
      title: "Ordering coffee",
      sourceLang: "es",
      translationLangs: ["de", "en"],
      durationMs: 6000,
      licence: "CC0 1.0",
      credit: "Test fixture",
    },
  ]);
});

test("serves the media at videoRef", async () => {
  const [{ videoRef }] = await fetchVideos("");

  const bytes = Buffer.from(await (await fetch(videoRef)).arrayBuffer());

  expect(bytes).toEqual(readFileSync("test/fixtures/lessons/lesson.mp4"));
});

test("builds file URLs from the origin that a trusted proxy forwards", async () => {
  const [{ thumbnailRef }] = await fetchVideos("", {
    headers: { "X-Forwarded-Proto": "https", "X-Forwarded-Host": "app.test" },
  });

  expect(thumbnailRef).toMatch(
    /^https:\/\/app\.test\/practice\/files\/\w+\.jpg$/,
  );
});

test("lists a lesson's tracks with the original first", async () => {
  const { body } = await fetchJson(
    `${backend.url}/practice/fixture_coffee/tracks`,
  );

  expect(z.array(practiceTrackSchema).parse(body)).toMatchObject([
    {
      language: "es",
      isOriginal: true,
      cues: [
        { startMs: 0, endMs: 3000, text: "Un café, por favor." },
        { startMs: 3000, endMs: 6000, text: "¿Con leche?" },
      ],
    },
    { language: "de", isOriginal: false },
    { language: "en", isOriginal: false },
  ]);
});

test.each([
  "unknown/tracks",
  "%00/tracks",
  "files/unknown.mp4",
  "files/..%2Fmanifest.json",
])("responds 404 to /practice/%s", async (urlPath) => {
  expect((await fetchJson(`${backend.url}/practice/${urlPath}`)).status).toBe(
    404,
  );
});
