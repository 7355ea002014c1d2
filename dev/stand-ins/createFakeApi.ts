import type { Api } from "@/src/services/api";

export const createFakeApi = (): Api => ({});
