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

/** Rejects with the backend's message unless the status of `response` is 2xx. */
export const assertResponseOk = async (response: Response): Promise<void> => {
  if (response.ok) return;
  const { message } = errorResponseSchema.parse(await response.json());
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
    await assertResponseOk(response);
    return schema.parse(await response.json());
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
