import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { ApiOfflineError } from "@/src/domain/apiErrors";
import { getUserMessage } from "@/src/domain/errors";
import type { CastDevice, Caster } from "@/src/services/caster";

import { useAppContext } from "../useAppContext";

const SEARCH_INTERVAL_MS = 3000;

/** Both fields are absent during the first search. */
type SearchResult = { devices?: CastDevice[]; errorMessage?: string };

/** A failure is returned as data, because a query clears its error at each repeat and the message would flicker. */
const searchDevices = async (
  caster: Caster,
  signal: AbortSignal,
): Promise<SearchResult> => {
  try {
    return { devices: await caster.discover(signal) };
  } catch (error) {
    return {
      errorMessage:
        error instanceof ApiOfflineError
          ? "Finding TVs needs a connection"
          : getUserMessage(error),
    };
  }
};

/** Searches repeatedly while the screen is focused. */
export const useCastDevices = (): SearchResult & { searchAgain(): void } => {
  const { caster } = useAppContext().services;
  const { data, refetch } = useQuery({
    queryKey: ["castDevices"],
    queryFn: ({ signal }) => searchDevices(caster, signal),
    enabled: useIsFocused(),
    refetchInterval: SEARCH_INTERVAL_MS,
    gcTime: 0,
  });
  return { ...data, searchAgain: () => void refetch() };
};
