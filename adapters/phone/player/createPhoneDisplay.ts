import type { Display } from "@/src/services/display";

export const createPhoneDisplay = (): Display => ({}) as Display;
