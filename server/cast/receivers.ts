import { and, eq, gt, isNotNull, isNull, lt, sql } from "drizzle-orm";
import times from "lodash/times";
import { randomInt } from "node:crypto";

import type { Registration } from "@/src/data/castProtocol";
import {
  PAIRING_CODE_ALPHABET,
  PAIRING_CODE_LENGTH,
  type PairingRequest,
  type ReceiverList,
} from "@/src/data/castSignalling";

import type { Database } from "../database/connection";
import { receivers } from "../database/schema";

const MAX_LISTED_RECEIVER_COUNT = 20;

// Times come from the database, so the clocks of the instances need not agree.
const NOW = sql`now()`;
const CODE_EXPIRY = sql`now() + interval '10 minutes'`;
/** A waiting TV polls every second. */
const PRESENCE_CUTOFF = sql`now() - interval '8 seconds'`;

const IS_WAITING = and(
  isNull(receivers.offer),
  gt(receivers.expiresAt, NOW),
  gt(receivers.polledAt, PRESENCE_CUTOFF),
);

const generateCode = (): string =>
  times(
    PAIRING_CODE_LENGTH,
    () => PAIRING_CODE_ALPHABET[randomInt(PAIRING_CODE_ALPHABET.length)],
  ).join("");

export const registerReceiver = async (
  database: Database,
  receiver: { name: string; networkKey: string },
): Promise<Registration> => {
  await database.delete(receivers).where(lt(receivers.expiresAt, NOW));
  const { token, name, code } = receivers;
  const [registration] = await database
    .insert(receivers)
    .values({ ...receiver, code: generateCode(), expiresAt: CODE_EXPIRY })
    .onConflictDoNothing({ target: code })
    .returning({ token, name, code });
  return registration ?? registerReceiver(database, receiver);
};

export const listReceivers = (
  database: Database,
  networkKey: string,
): Promise<ReceiverList> =>
  database
    .select({ id: receivers.id, name: receivers.name })
    .from(receivers)
    .where(and(eq(receivers.networkKey, networkKey), IS_WAITING))
    .orderBy(receivers.name, receivers.id)
    .limit(MAX_LISTED_RECEIVER_COUNT);

/** Records that the TV is present. Returns undefined when its registration has expired. */
export const pollReceiver = async (
  database: Database,
  token: string,
): Promise<{ offer: string | null } | undefined> => {
  const [receiver] = await database
    .update(receivers)
    .set({ polledAt: NOW })
    .where(and(eq(receivers.token, token), gt(receivers.expiresAt, NOW)))
    .returning({ offer: receivers.offer });
  return receiver;
};

/** The update is atomic, so of several phones that send the same code exactly one succeeds. */
export const claimReceiver = async (
  database: Database,
  { code, offer }: PairingRequest,
): Promise<ReceiverList[number] | undefined> => {
  const [receiver] = await database
    .update(receivers)
    .set({ offer, expiresAt: sql`now() + interval '1 minute'` })
    .where(and(eq(receivers.code, code), IS_WAITING))
    .returning({ id: receivers.id, name: receivers.name });
  return receiver;
};

/** Returns false when no phone is waiting for this TV's answer. */
export const storeAnswer = async (
  database: Database,
  token: string,
  answer: string,
): Promise<boolean> => {
  const { rowCount } = await database
    .update(receivers)
    .set({ answer })
    .where(and(eq(receivers.token, token), isNotNull(receivers.offer)));
  return rowCount === 1;
};

export const findAnswer = async (
  database: Database,
  receiverId: string,
): Promise<string | null> => {
  const [receiver] = await database
    .select({ answer: receivers.answer })
    .from(receivers)
    .where(eq(receivers.id, receiverId));
  return receiver?.answer ?? null;
};

export const deleteReceiver = async (
  database: Database,
  receiverId: string,
): Promise<void> => {
  await database.delete(receivers).where(eq(receivers.id, receiverId));
};
