import { randomUUID } from "node:crypto";

import {
  executeSql,
  startBackend,
  startInstance,
} from "@/test/support/server/backends";
import { fetchJson } from "@/test/support/server/requests";

const OFFER = "v=0\r\ns=offer\r\n";
const ANSWER = "v=0\r\ns=answer\r\n";
const WRONG_CODE = "AAAAAA";
const BEHIND_PROXY = { settings: { TRUSTED_PROXY_COUNT: "1" } };

const postRequest = (server, path, body = {}, headers = {}) =>
  fetchJson(`${server.url}/receivers${path}`, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });

const registerTv = async (server, headers = {}) =>
  (await postRequest(server, "", {}, headers)).body;
const listTvs = async (server, headers = {}) =>
  (await fetchJson(`${server.url}/receivers`, { headers })).body;
const sendCode = (server, code, offer = OFFER) =>
  postRequest(server, "/pair", { code, offer });

/** Polls as a TV does, answers, and returns the offer. */
const answerOffer = async (server, { token }) => {
  let offer = null;
  while (offer === null)
    ({ offer } = (await postRequest(server, "/poll", { token })).body);
  await postRequest(server, "/answer", { token, answer: ANSWER });
  return offer;
};

test("relays the offer and the answer between two instances", async () => {
  const backend = await startBackend();
  const otherInstance = await startInstance(backend.databaseUrl);
  const tv = await registerTv(backend, { "User-Agent": "SMART-TV; Tizen 5.5" });

  const [pairing, offer] = await Promise.all([
    sendCode(otherInstance, tv.code),
    answerOffer(backend, tv),
  ]);

  expect(offer).toBe(OFFER);
  expect(pairing.body).toEqual({ name: "Samsung TV", answer: ANSWER });
});

test("accepts a code in lower case with a space", async () => {
  const backend = await startBackend();
  const tv = await registerTv(backend);
  const typedCode = `${tv.code.slice(0, 3)} ${tv.code.slice(3)}`.toLowerCase();
  const [pairing] = await Promise.all([
    sendCode(backend, typedCode),
    answerOffer(backend, tv),
  ]);
  expect(pairing.status).toBe(200);
});

test("pairs only one of two phones that send the same code", async () => {
  const backend = await startBackend();
  const otherInstance = await startInstance(backend.databaseUrl);
  const tv = await registerTv(backend);
  const [first, second] = await Promise.all([
    sendCode(backend, tv.code),
    sendCode(otherInstance, tv.code),
    answerOffer(backend, tv),
  ]);
  expect([first.status, second.status].sort()).toEqual([200, 404]);
});

test("stores nothing once a pairing has ended", async () => {
  const backend = await startBackend();
  const tv = await registerTv(backend);
  await Promise.all([sendCode(backend, tv.code), answerOffer(backend, tv)]);
  expect(
    await executeSql(backend.databaseUrl, "select * from receivers"),
  ).toEqual([]);
});

test("refuses an expired code to the phone and to the TV", async () => {
  const backend = await startBackend();
  const { code, token } = await registerTv(backend);
  await executeSql(
    backend.databaseUrl,
    "update receivers set expires_at = expires_at - interval '10 minutes'",
  );
  expect((await sendCode(backend, code)).status).toBe(404);
  expect((await postRequest(backend, "/poll", { token })).status).toBe(404);
});

test("refuses even the right code after ten wrong ones on any instance", async () => {
  const backend = await startBackend();
  const otherInstance = await startInstance(backend.databaseUrl);
  const guesses = await Promise.all(
    Array.from({ length: 10 }, () => sendCode(otherInstance, WRONG_CODE)),
  );
  const tv = await registerTv(backend);
  expect(guesses.map(({ status }) => status)).toEqual(Array(10).fill(404));
  expect((await sendCode(backend, tv.code)).status).toBe(429);
});

test("lists a TV only on its own network, without its code or token", async () => {
  const backend = await startBackend(BEHIND_PROXY);
  await registerTv(backend, { "X-Forwarded-For": "2001:db8:0:1::a" });
  expect(
    await listTvs(backend, { "X-Forwarded-For": "2001:db8:0:1::b" }),
  ).toEqual([{ id: expect.any(String), name: "Cuewren TV" }]);
  expect(
    await listTvs(backend, { "X-Forwarded-For": "2001:db8:0:2::b" }),
  ).toEqual([]);
});

test("does not list a TV that has stopped polling", async () => {
  const backend = await startBackend();
  await registerTv(backend);
  await executeSql(
    backend.databaseUrl,
    "update receivers set polled_at = now() - interval '9 seconds'",
  );
  expect(await listTvs(backend)).toEqual([]);
});

test("does not accept a listed id or another UUID as a TV's token", async () => {
  const backend = await startBackend();
  await registerTv(backend);
  const [{ id }] = await listTvs(backend);
  for (const token of [id, randomUUID()])
    expect((await postRequest(backend, "/poll", { token })).status).toBe(404);
});

test("tells the phone when the TV does not answer", async () => {
  const backend = await startBackend({
    settings: { PAIRING_TIMEOUT_MS: "100" },
  });
  const { status, body } = await sendCode(
    backend,
    (await registerTv(backend)).code,
  );
  expect([status, body.message]).toEqual([
    410,
    expect.stringMatching(/didn't answer/),
  ]);
});

test.each([
  ["text that is not SDP", "hello", 400],
  ["a NUL character", "v=0\u0000", 400],
  ["too many characters", `v=0${"a".repeat(16_000)}`, 400],
  ["an oversized body", `v=0${"a".repeat(100_000)}`, 413],
])("refuses an offer with %s", async (_description, offer, expectedStatus) => {
  const backend = await startBackend();
  const tv = await registerTv(backend);
  expect((await sendCode(backend, tv.code, offer)).status).toBe(expectedStatus);
});
