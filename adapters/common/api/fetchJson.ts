import type { z } from "zod";

import { errorResponseSchema } from "@/src/data/apiContract";
import { ApiOfflineError, ApiRefusalError } from "@/src/domain/apiErrors";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";

const TIMEOUT_MS = 15_000;

export type JsonRequest = {
  headers: Record<string, string>;
  /** A request with a body is a POST. */
  body?: object;
  signal?: AbortSignal;
};

const createRequestInit = ({ headers, body }: JsonRequest): RequestInit =>
  body
    ? {
        method: "POST",
        headers: { ...headers, "content-type": "application/json" },
        body: JSON.stringify(body),
      }
    : { headers };

const parseResponse = async <Body>(
  response: Response,
  schema: z.ZodType<Body>,
): Promise<Body> => {
  const json: unknown = await response.json();
  if (response.ok) return schema.parse(json);
  const { message } = errorResponseSchema.parse(json);
  throw response.status < 500
    ? new ApiRefusalError(response.status, message)
    : new UserFacingError(message);
};

/**
 * The timeout covers the response body too. A body that breaks the API contract, such as the page
 * of a captive portal or a proxy, counts as offline.
 */
export const fetchJson = async <Body>(
  url: string,
  schema: z.ZodType<Body>,
  request: JsonRequest,
): Promise<Body> => {
  throwIfCancelled(request.signal);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, TIMEOUT_MS);
  request.signal?.addEventListener("abort", abortRequest);
  try {
    const response = await fetch(url, {
      ...createRequestInit(request),
      signal: controller.signal,
    });
    return await parseResponse(response, schema);
  } catch (cause) {
    throwIfCancelled(request.signal);
    throw cause instanceof UserFacingError
      ? cause
      : new ApiOfflineError({ cause });
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener("abort", abortRequest);
  }
};
