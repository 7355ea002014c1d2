import { randomUUID } from "node:crypto";

import { startBackend } from "@/test/support/server/backends";
import {
  createPremiumInstall,
  createReceipt,
  postJson,
  postTranslation,
} from "@/test/support/server/requests";

import { createLogger } from "./logging";

const startLoggedBackend = async (
  options?: Parameters<typeof startBackend>[0],
) => {
  const logLines: string[] = [];
  const logger = createLogger("info", { write: (line) => logLines.push(line) });
  return { backend: await startBackend({ ...options, logger }), logLines };
};

test.each([
  ["/practice/fixture_coffee/tracks", "/practice/:lessonId/tracks"],
  ["/models", "/models"],
  ["/receivers", "/receivers"],
])(
  "logs a request for %s as JSON with the route %s",
  async (urlPath, route) => {
    const { backend, logLines } = await startLoggedBackend();

    await fetch(backend.url + urlPath);
    await backend.suspend();

    expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ method: "GET", route, status: 200 }),
    );
  },
);

test("logs no text, receipt or install id, even when an error quotes them", async () => {
  const engineError = new Error("Cannot translate:\n    at secret text", {
    cause: new Error("secret text"),
  });
  const { backend, logLines } = await startLoggedBackend({
    translator: { translateLines: () => Promise.reject(engineError) },
  });
  const installId = await createPremiumInstall(
    backend,
    createReceipt({ purchaseId: "secret" }),
  );

  await postTranslation(backend, installId, ["secret text"]);
  await postJson(`${backend.url}/translate`, randomUUID(), '{"texts": secret');
  await fetch(`${backend.url}/secret?topic=secret`);
  await backend.suspend();

  expect(logLines.join()).toContain("Request failed");
  expect(logLines.join()).not.toMatch(new RegExp(`secret|${installId}`));
});
