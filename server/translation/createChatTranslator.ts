import { buildChatRequest, parseChatResponse } from "./chatProtocol";
import type { Translator } from "./translator";
import type { ServerConfig } from "../config";
import { LoggableError } from "../errors";

type EngineOptions = {
  /** The API's base URL, such as `http://localhost:8080/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
};

type EngineSettings = Pick<
  ServerConfig,
  "TRANSLATION_URL" | "TRANSLATION_MODEL" | "TRANSLATION_API_KEY"
>;

/** Translates through a self-hosted engine that implements the chat-completions protocol. */
export const createChatTranslator = ({
  baseUrl,
  model,
  apiKey,
}: EngineOptions): Translator => ({
  async translateLines(request, signal) {
    const response = await fetch(
      `${baseUrl.replace(/\/$/, "")}/chat/completions`,
      {
        method: "POST",
        headers: {
          "Content-Type": "application/json",
          ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify(buildChatRequest(request, model)),
        signal,
      },
    );
    if (!response.ok) {
      await response.body?.cancel();
      throw new LoggableError(
        `Engine responded with status ${response.status}`,
      );
    }
    return parseChatResponse(await response.json(), request.texts);
  },
});

/** Returns null when `settings` name no engine. */
export const createConfiguredTranslator = ({
  TRANSLATION_URL: baseUrl,
  TRANSLATION_MODEL: model,
  TRANSLATION_API_KEY: apiKey,
}: EngineSettings): Translator | null =>
  baseUrl && model ? createChatTranslator({ baseUrl, model, apiKey }) : null;
