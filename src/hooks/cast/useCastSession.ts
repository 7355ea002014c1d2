import { useStore } from "zustand";

import type { CastSession } from "@/src/storage/castStore";

import { useAppContext } from "../useAppContext";

export const useCastSession = (): CastSession | null =>
  useStore(useAppContext().cast, (state) => state.session);
