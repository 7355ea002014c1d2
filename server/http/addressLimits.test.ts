import { writeFileSync } from "node:fs";
import path from "node:path";

import { startBackend } from "@/test/support/server/backends";
import { fetchJson } from "@/test/support/server/requests";
import { writeManifest } from "@/test/support/server/writeManifest";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import type { Environment } from "../config";

/** Sends two requests under a limit of one, and returns the second response. */
const sendTwoRequests = async (
  proxyCount: number,
  firstForwardedFor: string,
  secondForwardedFor: string,
) => {
  const backend = await startBackend({
    settings: {
      REQUESTS_PER_MINUTE: "1",
      TRUSTED_PROXY_COUNT: String(proxyCount),
    },
  });
  const sendRequest = (forwardedFor: string) =>
    fetchJson(`${backend.url}/practice/fixture_coffee/tracks`, {
      headers: { "X-Forwarded-For": forwardedFor },
    });
  await sendRequest(firstForwardedFor);
  return sendRequest(secondForwardedFor);
};

test.each([
  [
    "ignores X-Forwarded-For without a trusted proxy",
    0,
    "192.0.2.1",
    "192.0.2.2",
    429,
  ],
  [
    "separates clients behind a trusted proxy",
    1,
    "192.0.2.1",
    "192.0.2.2",
    200,
  ],
  [
    "ignores addresses that the client prepends",
    1,
    "192.0.2.1",
    "192.0.2.2, 192.0.2.1",
    429,
  ],
  [
    "treats an IPv4-mapped address as IPv4",
    1,
    "192.0.2.1",
    "::ffff:192.0.2.1",
    429,
  ],
  ["groups the addresses of an IPv6 /64", 1, "2001:db8::1", "2001:db8::2", 429],
  [
    "separates two IPv6 /64 networks",
    1,
    "2001:db8:0:1::1",
    "2001:db8:0:2::1",
    200,
  ],
])(
  "%s",
  async (_name, proxyCount, firstAddress, secondAddress, expectedStatus) => {
    const { status } = await sendTwoRequests(
      proxyCount,
      firstAddress,
      secondAddress,
    );

    expect(status).toBe(expectedStatus);
  },
);

test("sends Retry-After with a refusal", async () => {
  const { headers } = await sendTwoRequests(1, "192.0.2.1", "192.0.2.1");

  expect(Number(headers.get("Retry-After"))).toBeGreaterThan(0);
});

test.each(["/practice", "/models"])(
  "limits the request rate of %s",
  async (urlPath) => {
    const backend = await startBackend({
      settings: { CONTENT_REQUESTS_PER_MINUTE: "1" },
    });
    const fetchStatus = async () =>
      (await fetchJson(backend.url + urlPath)).status;

    expect([await fetchStatus(), await fetchStatus()]).toEqual([200, 429]);
  },
);

const serveLessonFile = async (bytes: Buffer, settings: Environment) => {
  const backend = await startBackend({
    lessonManifestPath: writeManifest([{}], { "media.mp4": bytes }),
    settings,
  });
  return (await fetchJson(`${backend.url}/practice`)).body[0].videoRef;
};

const serveModelFile = async (bytes: Buffer, settings: Environment) => {
  const speechModelDirectory = createTemporaryDirectory();
  writeFileSync(path.join(speechModelDirectory, "fast.bin"), bytes);
  const backend = await startBackend({ speechModelDirectory, settings });
  return `${backend.url}/models/fast/file`;
};

/** Reads the whole response and returns its status. */
const downloadRange = async (url: string, range: string) => {
  const response = await fetch(url, { headers: { Range: `bytes=${range}` } });
  await response.arrayBuffer();
  return response.status;
};

describe.each([
  ["a lesson file", serveLessonFile],
  ["a model file", serveModelFile],
])("%s", (_name, serveFile) => {
  const ONE_MEGABYTE_LIMIT = { DOWNLOAD_MEGABYTES_PER_HOUR: "1" };

  test("is aborted at the download limit and then refused", async () => {
    const url = await serveFile(Buffer.alloc(3_000_000), ONE_MEGABYTE_LIMIT);

    await expect(downloadRange(url, "0-")).rejects.toThrow("terminated");
    expect(await downloadRange(url, "0-0")).toBe(429);
  });

  test("is charged only for the requested ranges", async () => {
    const url = await serveFile(Buffer.alloc(3_000_000), ONE_MEGABYTE_LIMIT);

    await downloadRange(url, "0-399999");

    expect(await downloadRange(url, "400000-799999")).toBe(206);
  });

  test("does not count towards REQUESTS_PER_MINUTE", async () => {
    const url = await serveFile(Buffer.alloc(10), { REQUESTS_PER_MINUTE: "1" });

    await downloadRange(url, "0-");

    expect(await downloadRange(url, "0-")).toBe(206);
  });
});
