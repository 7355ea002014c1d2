import { z } from "zod";

import {
  type ModelFile,
  type ModelFileId,
  modelFileSchema,
} from "@/src/data/speechModel";
import { ApiRefusalError } from "@/src/domain/apiErrors";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";

import { assertResponseOk } from "../api/fetchJson";

const REQUEST_TIMEOUT_MS = 15_000;
/** A 2 MB chunk arrives within this time at 140 kbit/s. */
const RANGE_TIMEOUT_MS = 120_000;

export type ByteRange = { offset: number; length: number };

/** The backend's `/models` routes. */
export type ModelServer = {
  describeFile(id: ModelFileId): Promise<ModelFile>;
  requestPreparation(id: ModelFileId): Promise<ModelFile>;
  fetchRange(id: ModelFileId, range: ByteRange): Promise<Uint8Array>;
};

const assertAvailable = (file: ModelFile | undefined): ModelFile => {
  if (!file || file.status === "unavailable")
    throw new UserFacingError("This model isn't available on the server.");
  return file;
};

export const createModelServer = (
  backendUrl: string,
  signal?: AbortSignal,
): ModelServer => {
  const sendRequest = async <Body>(
    path: string,
    {
      timeoutMs = REQUEST_TIMEOUT_MS,
      ...init
    }: RequestInit & { timeoutMs?: number },
    readBody: (response: Response) => Promise<Body>,
  ): Promise<Body> => {
    const url = `${backendUrl}/models${path}`;
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await fetch(url, {
        ...init,
        signal: signal
          ? AbortSignal.any([signal, timeoutSignal])
          : timeoutSignal,
      });
      await assertResponseOk(response);
      return await readBody(response);
    } catch (cause) {
      throwIfCancelled(signal);
      if (cause instanceof ApiRefusalError) throw cause;
      throw new UserFacingError(
        "Can't reach the server to download the model. Check your connection.",
        { cause },
      );
    }
  };

  return {
    async describeFile(id) {
      const body = await sendRequest("", {}, (response) => response.json());
      const modelFiles = z.array(modelFileSchema).parse(body);
      return assertAvailable(modelFiles.find((file) => file.id === id));
    },
    async requestPreparation(id) {
      const body = await sendRequest(
        `/${id}/preparation`,
        { method: "POST" },
        (response) => response.json(),
      );
      return assertAvailable(modelFileSchema.parse(body));
    },
    fetchRange: (id, { offset, length }) =>
      sendRequest(
        `/${id}/file`,
        {
          headers: { Range: `bytes=${offset}-${offset + length - 1}` },
          timeoutMs: RANGE_TIMEOUT_MS,
        },
        async (response) => new Uint8Array(await response.arrayBuffer()),
      ),
  };
};
