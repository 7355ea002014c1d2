import { randomBytes } from "node:crypto";

import {
  startTemporaryBackend,
  type TemporaryBackend,
} from "@/dev/server/startTemporaryBackend";
import { fetchJson } from "@/test/support/server/requests";
import { writeManifest } from "@/test/support/server/writeManifest";

/** Three chunks, with boundaries at 262,144 and 524,288. */
const MEDIA = randomBytes(600_000);

let backend: TemporaryBackend;
let mediaUrl: string;

const fetchRange = async (range: string) => {
  const response = await fetch(mediaUrl, { headers: { Range: range } });
  return {
    status: response.status,
    contentRange: response.headers.get("Content-Range"),
    bytes: Buffer.from(await response.arrayBuffer()),
  };
};

beforeAll(async () => {
  backend = await startTemporaryBackend({
    lessonManifestPath: writeManifest([{}], { "media.mp4": MEDIA }),
  });
  mediaUrl = (await fetchJson(`${backend.url}/practice`)).body[0].videoRef;
});
afterAll(() => backend.stop());

test.each([
  ["0-1", 0, 1],
  ["0-", 0, 599_999],
  ["262143-262144", 262_143, 262_144],
  ["262144-524287", 262_144, 524_287],
  ["500000-999999", 500_000, 599_999],
  ["-10", 599_990, 599_999],
])("serves the range %s", async (range, start, end) => {
  const { bytes, ...response } = await fetchRange(`bytes=${range}`);

  expect(response).toEqual({
    status: 206,
    contentRange: `bytes ${start}-${end}/600000`,
  });
  expect(bytes.equals(MEDIA.subarray(start, end + 1))).toBe(true);
});

test.each(["malformed", "bytes=0-1,10-11", "items=0-1"])(
  "serves the whole file for Range: %s",
  async (range) => {
    const { status, bytes } = await fetchRange(range);

    expect([status, bytes.length]).toEqual([200, MEDIA.length]);
  },
);

test("responds 416 to a range outside the file", async () => {
  expect(await fetchRange("bytes=600000-")).toMatchObject({
    status: 416,
    contentRange: "bytes */600000",
  });
});

test("describes the file in response to HEAD", async () => {
  const { headers } = await fetch(mediaUrl, { method: "HEAD" });

  expect(Object.fromEntries(headers)).toMatchObject({
    "accept-ranges": "bytes",
    "content-length": "600000",
    "content-type": "video/mp4",
  });
});
