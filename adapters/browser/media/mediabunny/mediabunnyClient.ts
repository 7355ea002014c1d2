import type { Remote } from "comlink";

import { CancellationError } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import { UnreadableStreamError } from "@/src/domain/media/mediaErrors";
import { isRemoteUri } from "@/src/domain/media/remoteUri";
import type { AudioSource } from "@/src/services/mediaToolkit";

import type { MediabunnyWorkerApi } from "./mediabunny.worker";
import type { MediaSource } from "./openInput";
import { getFile } from "../../files/originFileSystem";
import { runInWorker, startWorker } from "../../workers/startWorker";

const resolveSource = async (sourceUri: string): Promise<MediaSource> =>
  isRemoteUri(sourceUri) ? sourceUri : getFile(sourceUri);

const translateError = (error: unknown, sourceUri: string): unknown => {
  const isExpected =
    error instanceof UserFacingError || error instanceof CancellationError;
  return isRemoteUri(sourceUri) && !isExpected
    ? new UnreadableStreamError({ cause: error })
    : error;
};

/** Runs `operation` on `sourceUri` in a Mediabunny worker. */
export const runWithMediabunny = async <Result>(
  sourceUri: string,
  signal: AbortSignal | undefined,
  operation: (
    api: Remote<MediabunnyWorkerApi>,
    source: MediaSource,
  ) => Promise<Result>,
): Promise<Result> => {
  const source = await resolveSource(sourceUri);
  try {
    return await runInWorker<MediabunnyWorkerApi, Result>(
      "mediabunny",
      signal,
      async (api) => {
        const result = await operation(api, source);
        await api.disposeInputs();
        return result;
      },
    );
  } catch (error) {
    throw translateError(error, sourceUri);
  }
};

export async function* decodeAudioWithMediabunny(
  request: AudioSource,
  signal?: AbortSignal,
): AsyncGenerator<Float32Array> {
  const source = await resolveSource(request.sourceUri);
  const worker = startWorker<MediabunnyWorkerApi>("mediabunny", signal);
  try {
    const readChunk = await worker.callWorker((api) =>
      api.openAudioReader(source, request),
    );
    while (true) {
      const chunk = await worker.callWorker(async () => readChunk());
      if (!chunk) return;
      yield chunk;
    }
  } catch (error) {
    worker.terminateWorker();
    throw translateError(error, request.sourceUri);
  } finally {
    await worker
      .callWorker((api) => api.disposeInputs())
      .then(worker.releaseWorker, worker.terminateWorker);
  }
}
