import type { Translator } from "@/server/translation/translator";

/** Returns each line as `[target] text`. */
export const createEchoTranslator = (): Translator => ({
  translateLines: async ({ texts, target }) =>
    texts.map((text) => `[${target}] ${text}`),
});
