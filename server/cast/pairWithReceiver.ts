import { setTimeout as waitForDelay } from "node:timers/promises";

import type {
  PairingRequest,
  PairingResponse,
} from "@/src/data/castSignalling";

import { claimReceiver, deleteReceiver, findAnswer } from "./receivers";
import type { Database } from "../database/connection";
import { HttpError } from "../errors";
import { convertLimiterError } from "../http/rateLimits";
import type { ServerContext } from "../serverContext";

const ANSWER_POLL_INTERVAL_MS = 50;

/** The TV's answer may arrive at another instance, so it is read from the database. */
const waitForAnswer = async (
  database: Database,
  receiverId: string,
  timeoutMs: number,
): Promise<string> => {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    await waitForDelay(ANSWER_POLL_INTERVAL_MS);
    const answer = await findAnswer(database, receiverId);
    if (answer) return answer;
  }
  throw new HttpError(
    410,
    "The TV didn't answer. Reload its page and enter the new code.",
  );
};

/** Exchanges a phone's offer for the answer of the TV that shows `request.code`. */
export const pairWithReceiver = async (
  { config, database, rateLimiters }: ServerContext,
  request: PairingRequest,
  networkKey: string,
): Promise<PairingResponse> => {
  // A guess is counted before it is checked, so concurrent guesses cannot exceed the limit.
  await rateLimiters.pairingGuesses.consume(networkKey).catch((error) => {
    throw convertLimiterError(
      error,
      "Too many wrong codes. Please try again in 10 minutes.",
    );
  });
  const receiver = await claimReceiver(database, request);
  if (!receiver) {
    throw new HttpError(
      404,
      "Wrong or expired code. Enter the one that is on your TV now.",
    );
  }
  try {
    await rateLimiters.pairingGuesses.reward(networkKey);
    const { id, name } = receiver;
    const answer = await waitForAnswer(database, id, config.PAIRING_TIMEOUT_MS);
    return { name, answer };
  } finally {
    await deleteReceiver(database, receiver.id);
  }
};
