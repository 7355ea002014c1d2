import { Router } from "express";
import type { Logger } from "pino";

import { MODEL_FILE_IDS } from "@/src/data/speechModel";

import type { ModelRepository } from "./modelRepository";
import { HttpError } from "../errors";

/** Only `POST /models/:id/preparation` causes a request to a publisher. */
export const createModelsRouter = (
  repository: ModelRepository,
  logger: Pick<Logger, "error">,
): Router => {
  const router = Router();

  router.get("/models", async (_request, response) => {
    const models = await Promise.all(
      MODEL_FILE_IDS.map(repository.describeModel),
    );
    response.set("Cache-Control", "no-store").json(models);
  });

  for (const id of MODEL_FILE_IDS) {
    router.post(`/models/${id}/preparation`, async (_request, response) => {
      repository.prepareModel(id).catch((error: unknown) => {
        logger.error({ err: error, modelId: id }, "Model preparation failed");
      });
      response.status(202).json(await repository.describeModel(id));
    });

    router.get(`/models/${id}/file`, async (_request, response) => {
      const { status } = await repository.describeModel(id);
      if (status !== "ready")
        throw new HttpError(404, "This model isn't ready yet");
      // The app stores the file itself, so a copy in its HTTP cache would double the storage.
      response.set("Cache-Control", "no-store, no-transform");
      response.sendFile(repository.getModelPath(id), { dotfiles: "allow" });
    });
  }

  return router;
};
