import type { Display } from "@/src/services/display";

export const createBrowserDisplay = (): Display => ({}) as Display;
