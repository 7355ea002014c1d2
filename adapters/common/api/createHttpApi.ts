import { z } from "zod";

import type { AdapterDependencies } from "@/adapters/common/adapterDependencies";
import {
  INSTALL_ID_HEADER,
  practiceTrackSchema,
  practiceVideoSchema,
  translateResponseSchema,
  verifyResponseSchema,
} from "@/src/data/apiContract";
import { UserFacingError } from "@/src/domain/errors";
import type { Api } from "@/src/services/api";

import { fetchJson, type JsonRequest } from "./fetchJson";

export const createHttpApi = ({
  backendUrl,
  getInstallId,
}: Pick<AdapterDependencies, "backendUrl" | "getInstallId">): Api => {
  const callBackend = async <Body>(
    path: string,
    schema: z.ZodType<Body>,
    request: Omit<JsonRequest, "headers">,
  ): Promise<Body> => {
    if (backendUrl === "") {
      throw new UserFacingError(
        "This copy of Cuewren was built without a server address, so Practice, translation and Premium aren't available.",
      );
    }
    const headers = { [INSTALL_ID_HEADER]: await getInstallId() };
    return fetchJson(backendUrl + path, schema, { ...request, headers });
  };

  return {
    listPracticeVideos: ({ level = "", topic = "" }, signal) =>
      callBackend(
        `/practice?${new URLSearchParams({ level, topic })}`,
        z.array(practiceVideoSchema),
        { signal },
      ),

    listPracticeTracks: (videoId, signal) =>
      callBackend(
        `/practice/${encodeURIComponent(videoId)}/tracks`,
        z.array(practiceTrackSchema),
        { signal },
      ),

    translateTexts: (request, signal) =>
      callBackend(
        "/translate",
        translateResponseSchema.refine(
          ({ results }) => results.length === request.texts.length,
          `Expected ${request.texts.length} results`,
        ),
        { body: request, signal },
      ),

    verifyReceipt: (request) =>
      callBackend("/entitlement/verify", verifyResponseSchema, {
        body: request,
      }),
  };
};
