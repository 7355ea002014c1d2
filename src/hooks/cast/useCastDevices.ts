import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import type { CastDevice } from "@/src/services/caster";

import { useAppContext } from "../useAppContext";

const SEARCH_INTERVAL_MS = 3000;

type DeviceSearch = {
  /** Undefined during the first search and after a failed one. */
  devices: CastDevice[] | undefined;
  hasFailed: boolean;
  searchAgain(): void;
};

/** Searches repeatedly while the screen is focused. */
export const useCastDevices = (): DeviceSearch => {
  const { caster } = useAppContext().services;
  const { data, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery({
    queryKey: ["castDevices"],
    queryFn: ({ signal }) => caster.discover(signal),
    enabled: useIsFocused(),
    refetchInterval: SEARCH_INTERVAL_MS,
    gcTime: 0,
  });
  // `isError` is cleared at the start of each repeat, which would make the message flicker.
  const hasFailed = errorUpdatedAt > dataUpdatedAt;
  return {
    devices: hasFailed ? undefined : data,
    hasFailed,
    searchAgain: () => void refetch(),
  };
};
