import type { SpeechModel } from "@/src/data/speechModel";

import type { AppContext } from "../appContext";

export const isModelStored = async (
  { services }: AppContext,
  model: SpeechModel,
): Promise<boolean> =>
  (await services.speechModels.listStoredModels()).some(
    (stored) => stored.model === model && stored.isComplete,
  );

/** Returns null, without a request, when `model` needs no download. */
export const fetchModelDownloadSize = async (
  context: AppContext,
  model: SpeechModel,
): Promise<number | null> =>
  (await isModelStored(context, model))
    ? null
    : context.services.speechModels.fetchDownloadSize(model);
