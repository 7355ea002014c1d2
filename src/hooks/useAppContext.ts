import { createContext, use } from "react";

import type { AppContext } from "@/src/actions/appContext";

export const AppContextProvider = createContext<AppContext | null>(null);

export const useAppContext = (): AppContext => {
  const context = use(AppContextProvider);
  if (!context)
    throw new Error("useAppContext requires an AppContextProvider ancestor");
  return context;
};
