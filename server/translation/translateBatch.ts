import { RateLimiterRes } from "rate-limiter-flexible";

import { getBatchLength, type TranslateRequest } from "@/src/data/apiContract";

import { HttpError } from "../errors";
import { convertLimiterError } from "../http/rateLimits";
import type { ServerContext } from "../serverContext";

const UNAVAILABLE_MESSAGE =
  "Translation is unavailable right now. Please try again.";

const hasContent = (text: string): boolean => text.trim() !== "";

/** Sends the non-blank lines to the engine. A blank line is its own translation. */
const requestTranslations = async (
  { config, translator }: ServerContext,
  request: TranslateRequest,
  clientSignal: AbortSignal,
): Promise<string[]> => {
  if (!translator) throw new HttpError(503, UNAVAILABLE_MESSAGE);
  const texts = request.texts.filter(hasContent);
  if (texts.length === 0) return request.texts;

  const timeoutSignal = AbortSignal.timeout(config.TRANSLATION_TIMEOUT_MS);
  try {
    const results = await translator.translateLines(
      { ...request, texts },
      AbortSignal.any([clientSignal, timeoutSignal]),
    );
    let resultIndex = 0;
    return request.texts.map((text) =>
      hasContent(text) ? results[resultIndex++] : text,
    );
  } catch (cause) {
    const status = timeoutSignal.aborted ? 504 : 502;
    throw new HttpError(status, UNAVAILABLE_MESSAGE, { cause });
  }
};

/**
 * Translates within the daily quota of `subscriptionId`. The characters are reserved first, so
 * concurrent requests cannot exceed the quota, and are refunded unless a translation results.
 */
export const translateBatch = async (
  context: ServerContext,
  subscriptionId: string,
  request: TranslateRequest,
  clientSignal: AbortSignal,
): Promise<string[]> => {
  const quota = context.rateLimiters.translationCharacters;
  const characterCount = getBatchLength(request.texts);
  const refundCharacters = (): Promise<unknown> =>
    quota.reward(subscriptionId, characterCount);

  try {
    await quota.consume(subscriptionId, characterCount);
  } catch (error) {
    // The limiter counts a refused batch too.
    if (error instanceof RateLimiterRes) await refundCharacters();
    throw convertLimiterError(
      error,
      "You've reached the daily translation limit. Please try again tomorrow.",
    );
  }

  try {
    return await requestTranslations(context, request, clientSignal);
  } catch (error) {
    await refundCharacters();
    throw error;
  }
};
