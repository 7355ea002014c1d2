import type { TranslateRequest } from "@/src/data/apiContract";

export type Translator = {
  /** Resolves with one translation for each of `request.texts`, in order. No text is blank. */
  translateLines(
    request: TranslateRequest,
    signal: AbortSignal,
  ): Promise<string[]>;
};
