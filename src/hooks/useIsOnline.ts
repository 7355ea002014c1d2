import { useNetworkState } from "expo-network";

/** True until the device reports that it has no connection. */
export const useIsOnline = (): boolean =>
  useNetworkState().isConnected !== false;
