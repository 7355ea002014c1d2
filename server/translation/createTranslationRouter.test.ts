import countBy from "lodash/countBy";
import times from "lodash/times";
import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";

import { INSTALL_ID_HEADER } from "@/src/data/apiContract";
import { startBackend } from "@/test/support/server/backends";
import {
  createPremiumInstall,
  postTranslation,
} from "@/test/support/server/requests";

import type { Translator } from "./translator";

const SMALL_QUOTA = { TRANSLATION_CHARACTERS_PER_DAY: "10" };

const startWithPremiumInstall = async (
  options?: Parameters<typeof startBackend>[0],
) => {
  const backend = await startBackend(options);
  const installId = await createPremiumInstall(backend);
  const translateTexts = (texts: string[], target?: string) =>
    postTranslation(backend, installId, texts, target);
  return { backend, installId, translateTexts };
};

/** Never resolves. Emits "start" when called and "abort", with the reason's name, when its signal aborts. */
const createStalledTranslator = (events = new EventEmitter()): Translator => ({
  async translateLines(_request, signal) {
    const aborted = once(signal, "abort");
    events.emit("start");
    await aborted;
    events.emit("abort", signal.reason.name);
    throw signal.reason;
  },
});

test("returns one result for each line, with blank lines unchanged", async () => {
  const { translateTexts } = await startWithPremiumInstall();

  const { body } = await translateTexts(["Hola", " ", "Adiós"]);

  expect(body).toEqual({ results: ["[en] Hola", " ", "[en] Adiós"] });
});

test("refuses an install that has no verified subscription", async () => {
  const { backend } = await startWithPremiumInstall();

  expect(await postTranslation(backend, randomUUID())).toMatchObject({
    status: 403,
    body: { message: "Translation needs Premium" },
  });
});

test.each([
  [500, 200],
  [501, 400],
])(
  "responds to a batch of %i characters with %i",
  async (length, expectedStatus) => {
    const { translateTexts } = await startWithPremiumInstall();

    const { status } = await translateTexts([
      "a".repeat(250),
      "b".repeat(length - 250),
    ]);

    expect(status).toBe(expectedStatus);
  },
);

test("refuses an unsupported target language", async () => {
  const { translateTexts } = await startWithPremiumInstall();

  expect((await translateTexts(["Hola"], "tlh")).status).toBe(400);
});

test("enforces the quota for concurrent requests", async () => {
  const { translateTexts } = await startWithPremiumInstall({
    settings: SMALL_QUOTA,
  });

  const responses = await Promise.all(
    times(6, () => translateTexts(["12345"])),
  );

  expect(countBy(responses, "status")).toEqual({ 200: 2, 429: 4 });
});

test("does not reset the quota for a reinstall", async () => {
  const { backend, translateTexts } = await startWithPremiumInstall({
    settings: SMALL_QUOTA,
  });
  await translateTexts(["1234567890"]);

  const { status } = await postTranslation(
    backend,
    await createPremiumInstall(backend),
  );

  expect(status).toBe(429);
});

test("does not charge for a batch that exceeds the quota", async () => {
  const { translateTexts } = await startWithPremiumInstall({
    settings: SMALL_QUOTA,
  });

  expect((await translateTexts(["12345678901"])).status).toBe(429);
  expect((await translateTexts(["1234567890"])).status).toBe(200);
});

test("does not charge for a batch that the engine fails", async () => {
  const translateLines = jest
    .fn()
    .mockRejectedValueOnce(new Error("Engine failure"))
    .mockResolvedValue(["result"]);
  const { translateTexts } = await startWithPremiumInstall({
    settings: SMALL_QUOTA,
    translator: { translateLines },
  });

  expect((await translateTexts(["1234567890"])).status).toBe(502);
  expect((await translateTexts(["1234567890"])).status).toBe(200);
});

test("responds 503 when no engine is configured", async () => {
  const { translateTexts } = await startWithPremiumInstall({
    translator: null,
  });

  expect((await translateTexts(["Hola"])).status).toBe(503);
});

test("responds 504 when the engine exceeds the timeout", async () => {
  const { translateTexts } = await startWithPremiumInstall({
    settings: { TRANSLATION_TIMEOUT_MS: "20" },
    translator: createStalledTranslator(),
  });

  expect((await translateTexts(["Hola"])).status).toBe(504);
});

test("aborts the engine request when the client disconnects", async () => {
  const events = new EventEmitter();
  const { backend, installId } = await startWithPremiumInstall({
    translator: createStalledTranslator(events),
  });
  const client = new AbortController();
  events.on("start", () => client.abort());

  const [abortEvent] = await Promise.allSettled([
    once(events, "abort"),
    fetch(`${backend.url}/translate`, {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        [INSTALL_ID_HEADER]: installId,
      },
      body: JSON.stringify({ texts: ["Hola"], source: "es", target: "en" }),
      signal: client.signal,
    }),
  ]);

  expect(abortEvent).toMatchObject({ value: ["AbortError"] });
});
