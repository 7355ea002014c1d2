import type { RequestHandler } from "express";
import ipaddr from "ipaddr.js";
import type { RateLimiterAbstract } from "rate-limiter-flexible";

import { convertLimiterError } from "./rateLimits";

/** An IPv6 client controls a whole /64 network, so its key is that prefix. */
export const getAddressKey = (clientAddress: string | undefined): string => {
  if (!clientAddress || !ipaddr.isValid(clientAddress)) return "unknown";
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(":")
    : address.toString();
};

export const limitByAddress =
  (
    limiter: RateLimiterAbstract,
    message = "Too many requests. Please try again in a minute.",
  ): RequestHandler =>
  async (request, _response, next) => {
    try {
      await limiter.consume(getAddressKey(request.ip));
    } catch (error) {
      throw convertLimiterError(error, message);
    }
    next();
  };

/**
 * Counts a file's bytes as they are piped to the response, so an open-ended range that a player
 * abandons costs only what was sent. At the limit, it aborts transfers and refuses new requests.
 */
export const limitDownloadedBytes = (
  limiter: RateLimiterAbstract,
): RequestHandler[] => [
  limitByAddress(
    limiter,
    "Too many downloads from your network. Please try again in an hour.",
  ),
  (request, response, next) => {
    const addressKey = getAddressKey(request.ip);
    response.on("pipe", (source) =>
      source.on("data", (chunk: Buffer) =>
        limiter
          .consume(addressKey, chunk.length)
          .catch(() => response.destroy()),
      ),
    );
    next();
  },
];
