import type {
  PracticeFilter,
  PracticeTrack,
  PracticeVideo,
  TranslateRequest,
  TranslateResponse,
  VerifyRequest,
  VerifyResponse,
} from "@/src/data/apiContract";

/**
 * The backend's API. A call rejects with ApiOfflineError when the backend does not answer, with
 * ApiRefusalError for a 4xx response, and with CancellationError when `signal` is aborted.
 */
export type Api = {
  listPracticeVideos(
    filter: PracticeFilter,
    signal?: AbortSignal,
  ): Promise<PracticeVideo[]>;
  listPracticeTracks(
    videoId: string,
    signal?: AbortSignal,
  ): Promise<PracticeTrack[]>;
  /** Resolves with exactly one result for each of `request.texts`, in order. */
  translateTexts(
    request: TranslateRequest,
    signal?: AbortSignal,
  ): Promise<TranslateResponse>;
  verifyReceipt(request: VerifyRequest): Promise<VerifyResponse>;
};
