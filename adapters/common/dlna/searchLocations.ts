import {
  encodeSearchRequest,
  MAXIMUM_REPLY_DELAY_MS,
  parseSearchResponse,
  SSDP_ENDPOINT,
} from "@/src/domain/dlna/ssdp";

import type { Sockets, UdpSocket } from "./sockets";
import { waitForDelay } from "../speech/waitForDelay";

/** Wi-Fi does not retransmit multicast, so the search is repeated. */
const SEARCH_COUNT = 3;
const SEARCH_INTERVAL_MS = 400;

const MAXIMUM_HOST_COUNT = 16;
const MAXIMUM_LOCATIONS_PER_HOST = 3;

const sendSearchRequest = (socket: UdpSocket): Promise<void> =>
  new Promise((resolve, reject) => {
    const request = encodeSearchRequest();
    const { host, port } = SSDP_ENDPOINT;
    socket.send(request, 0, request.length, port, host, (error) =>
      error ? reject(error) : resolve(),
    );
  });

/** Returns the description URLs of the renderers that reply. Replies are unicast, so no group is joined. */
export const searchLocations = async (
  sockets: Sockets,
  signal?: AbortSignal,
): Promise<string[]> => {
  const locationsByHost = new Map<string, Set<string>>();
  const socket = sockets.createUdpSocket();
  socket.on("message", (datagram, { address }) => {
    const location = parseSearchResponse(datagram, address);
    if (!location || locationsByHost.size >= MAXIMUM_HOST_COUNT) return;
    const locations = locationsByHost.get(address) ?? new Set();
    if (locations.size < MAXIMUM_LOCATIONS_PER_HOST)
      locationsByHost.set(address, locations.add(location));
  });

  try {
    await new Promise<void>((resolve, reject) => {
      socket.on("listening", resolve);
      socket.on("error", reject);
      socket.bind(0);
    });
    for (let index = 0; index < SEARCH_COUNT; index++) {
      await sendSearchRequest(socket);
      await waitForDelay(SEARCH_INTERVAL_MS, signal);
    }
    await waitForDelay(MAXIMUM_REPLY_DELAY_MS, signal);
  } finally {
    socket.close();
  }
  return [...locationsByHost.values()].flatMap((locations) => [...locations]);
};
