import type { Services } from "@/src/services/services";

export const createFakeSpeechServices = (): Pick<
  Services,
  "speechModels" | "transcriber"
> => ({ speechModels: {}, transcriber: {} });
