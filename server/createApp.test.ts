import { randomUUID } from "node:crypto";

import { startBackend } from "@/test/support/server/backends";
import { fetchJson, postJson } from "@/test/support/server/requests";

const sendPreflight = async (backendUrl: string, origin: string) => {
  const { headers } = await fetch(`${backendUrl}/translate`, {
    method: "OPTIONS",
    headers: {
      Origin: origin,
      "Access-Control-Request-Method": "POST",
      "Access-Control-Request-Headers": "x-install-id",
    },
  });
  return Object.fromEntries(headers);
};

test.each([
  ["malformed JSON", "{", 400],
  ["a body over 32 KB", JSON.stringify({ texts: ["a".repeat(40_000)] }), 413],
])("refuses %s with a message", async (_name, body, status) => {
  const backend = await startBackend();

  expect(
    await postJson(`${backend.url}/translate`, randomUUID(), body),
  ).toMatchObject({
    status,
    body: { message: expect.any(String) },
  });
});

test("responds to an unknown route with a JSON 404", async () => {
  const backend = await startBackend();

  expect(await fetchJson(`${backend.url}/unknown`)).toMatchObject({
    status: 404,
    body: { message: "Not found" },
  });
});

test("allows the install id header from any origin by default", async () => {
  const backend = await startBackend();

  expect(await sendPreflight(backend.url, "https://app.test")).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-allow-headers": "x-install-id",
  });
});

test.each([
  ["https://app.test", "https://app.test"],
  ["https://other.test", undefined],
])(
  "applies CORS_ORIGINS to a preflight from %s",
  async (origin, expectedHeader) => {
    const backend = await startBackend({
      settings: { CORS_ORIGINS: "https://www.app.test, https://app.test/" },
    });

    const headers = await sendPreflight(backend.url, origin);

    expect(headers["access-control-allow-origin"]).toBe(expectedHeader);
  },
);
