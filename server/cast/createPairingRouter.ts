import { Router } from "express";
import { z } from "zod";

import {
  pairingRequestSchema,
  sessionDescriptionSchema,
} from "@/src/data/castSignalling";

import { addObservedCandidates } from "./addObservedCandidates";
import { getReceiverName } from "./getReceiverName";
import { pairWithReceiver } from "./pairWithReceiver";
import {
  listReceivers,
  pollReceiver,
  registerReceiver,
  storeAnswer,
} from "./receivers";
import { HttpError } from "../errors";
import { getAddressKey, limitByAddress } from "../http/addressLimits";
import { parseInput, parseJsonBody } from "../http/requestInput";
import type { ServerContext } from "../serverContext";

const EXPIRED_MESSAGE = "This TV's code has expired";

const pollRequestSchema = z.object({ token: z.uuid() });
const answerRequestSchema = pollRequestSchema.extend({
  answer: sessionDescriptionSchema,
});

/** Pairing and WebRTC signalling. No route accepts media, subtitles or playback commands. */
export const createPairingRouter = (context: ServerContext): Router => {
  const { database, rateLimiters } = context;
  return Router()
    .use("/receivers", limitByAddress(rateLimiters.requests), parseJsonBody())
    .get("/receivers", async (request, response) => {
      const list = await listReceivers(database, getAddressKey(request.ip));
      response.set("Cache-Control", "no-store").json(list);
    })
    .post(
      "/receivers",
      limitByAddress(rateLimiters.receiverRegistrations),
      async (request, response) => {
        const registration = await registerReceiver(database, {
          name: getReceiverName(request.get("User-Agent")),
          networkKey: getAddressKey(request.ip),
        });
        response.status(201).json(registration);
      },
    )
    .post("/receivers/poll", async (request, response) => {
      const { token } = parseInput(pollRequestSchema, request.body);
      const receiver = await pollReceiver(database, token);
      if (!receiver) throw new HttpError(404, EXPIRED_MESSAGE);
      response.json(receiver);
    })
    .post("/receivers/answer", async (request, response) => {
      const body = parseInput(answerRequestSchema, request.body);
      const answer = addObservedCandidates(body.answer, request.ip);
      if (!(await storeAnswer(database, body.token, answer)))
        throw new HttpError(404, EXPIRED_MESSAGE);
      response.json({});
    })
    .post("/receivers/pair", async (request, response) => {
      const body = parseInput(pairingRequestSchema, request.body);
      const offer = addObservedCandidates(body.offer, request.ip);
      const networkKey = getAddressKey(request.ip);
      response.json(
        await pairWithReceiver(context, { ...body, offer }, networkKey),
      );
    });
};
