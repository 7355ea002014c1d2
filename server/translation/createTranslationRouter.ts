import { Router } from "express";

import {
  translateRequestSchema,
  type TranslateResponse,
} from "@/src/data/apiContract";
import { TRANSLATION_LANGUAGE_TAGS } from "@/src/data/translationLanguages";

import { translateBatch } from "./translateBatch";
import { runWithSubscription } from "../entitlement/runWithSubscription";
import { HttpError } from "../errors";
import { limitByAddress } from "../http/addressLimits";
import { getInstallId, parseInput, parseJsonBody } from "../http/requestInput";
import type { ServerContext } from "../serverContext";

export const createTranslationRouter = (context: ServerContext): Router =>
  Router().post(
    "/translate",
    limitByAddress(context.rateLimiters.requests),
    parseJsonBody(),
    async (request, response) => {
      const disconnection = new AbortController();
      response.on("close", () => disconnection.abort());

      const installId = getInstallId(request);
      const batch = parseInput(translateRequestSchema, request.body);
      if (!TRANSLATION_LANGUAGE_TAGS.includes(batch.target)) {
        throw new HttpError(
          400,
          "Translation into this language isn't available",
        );
      }

      try {
        const results = await runWithSubscription(
          context,
          installId,
          (subscriptionId) =>
            translateBatch(
              context,
              subscriptionId,
              batch,
              disconnection.signal,
            ),
        );
        response.json({ results } satisfies TranslateResponse);
      } catch (error) {
        // A cancellation by the client is not a server failure.
        if (!disconnection.signal.aborted) throw error;
      }
    },
  );
