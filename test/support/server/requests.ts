import { randomUUID } from "node:crypto";

import { type DevPurchase, encodeDevReceipt } from "@/dev/stand-ins/devReceipt";
import { INSTALL_ID_HEADER, type StoreName } from "@/src/data/apiContract";

type Server = { url: string };

export const FUTURE_TIMESTAMP = "2099-01-01T00:00:00.000Z";
export const PAST_TIMESTAMP = "2024-01-01T00:00:00.000Z";

export const createReceipt = (purchase?: Partial<DevPurchase>) =>
  encodeDevReceipt({
    purchaseId: "purchase-1",
    expiresAt: FUTURE_TIMESTAMP,
    ...purchase,
  });

export const fetchJson = async (url: string, init?: RequestInit) => {
  const response = await fetch(url, init);
  return {
    status: response.status,
    headers: response.headers,
    body: await response.json(),
  };
};

export const postJson = (url: string, installId: string, body: unknown) =>
  fetchJson(url, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      [INSTALL_ID_HEADER]: installId,
    },
    body: typeof body === "string" ? body : JSON.stringify(body),
  });

export const postReceipt = (
  server: Server,
  receipt: string,
  {
    installId = randomUUID(),
    store = "apple",
  }: { installId?: string; store?: StoreName } = {},
) =>
  postJson(`${server.url}/entitlement/verify`, installId, { store, receipt });

export const postTranslation = (
  server: Server,
  installId: string,
  texts = ["Hola"],
  target = "en",
) =>
  postJson(`${server.url}/translate`, installId, {
    texts,
    source: "es",
    target,
  });

/** Verifies `receipt` for a new install and returns the install id. */
export const createPremiumInstall = async (
  server: Server,
  receipt = createReceipt(),
) => {
  const installId = randomUUID();
  const { body } = await postReceipt(server, receipt, { installId });
  expect(body.premium).toBe(true);
  return installId;
};
