import sortBy from "lodash/sortBy";

import { throwIfCancelled } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import type { CastDevice, DlnaProvider } from "@/src/services/caster";

import { createDlnaConnection } from "./createDlnaConnection";
import type { DlnaDependencies } from "./dlnaDependencies";
import { fetchRenderer } from "./fetchRenderer";
import { searchLocations } from "./searchLocations";
import type { Sockets } from "./sockets";

const discoverDevices = async (
  sockets: Sockets,
  signal?: AbortSignal,
): Promise<CastDevice[]> => {
  const locations = await searchLocations(sockets, signal);
  const results = await Promise.allSettled(
    locations.map(async (location): Promise<CastDevice> => {
      const { name } = await fetchRenderer(sockets, location, signal);
      return { id: location, name, kind: "dlna" };
    }),
  );
  throwIfCancelled(signal);
  // A device with a slow or invalid description does not hide the others.
  const devices = results.flatMap((result) =>
    result.status === "fulfilled" ? result.value : [],
  );
  return sortBy(devices, "name", "id");
};

/** A device's id is the URL of its description. Unlike a UDN, another host cannot claim it. */
export const createDlnaProvider = (
  dependencies: DlnaDependencies,
): DlnaProvider => ({
  async discover(signal) {
    try {
      return await discoverDevices(dependencies.sockets, signal);
    } catch (cause) {
      throwIfCancelled(signal);
      throw new UserFacingError(
        "Can't search for TVs. Join your Wi-Fi and allow Cuewren to use the local network.",
        { cause },
      );
    }
  },
  async connect({ deviceId }, signal) {
    try {
      const renderer = await fetchRenderer(
        dependencies.sockets,
        deviceId,
        signal,
      );
      return createDlnaConnection(dependencies, renderer);
    } catch (cause) {
      throwIfCancelled(signal);
      throw new UserFacingError(
        "Can't reach this TV. Check that it's on and on the same Wi-Fi.",
        { cause },
      );
    }
  },
});
