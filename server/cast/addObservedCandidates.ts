import ipaddr from "ipaddr.js";

const MDNS_CANDIDATE =
  /^(a=candidate:\S+ \d+ udp \d+ )\S+\.local( [^\r\n]+)/gim;
const LOCAL_RANGES = ["private", "uniqueLocal", "loopback"];

/**
 * Browsers hide their address behind an mDNS name, which some TVs and networks cannot resolve. When
 * the backend is on the sender's network, each such candidate in `sdp` gets a copy with `senderAddress`.
 */
export const addObservedCandidates = (
  sdp: string,
  senderAddress = "",
): string => {
  if (!ipaddr.isValid(senderAddress)) return sdp;
  const address = ipaddr.process(senderAddress);
  return LOCAL_RANGES.includes(address.range())
    ? sdp.replace(
        MDNS_CANDIDATE,
        (candidate, prefix, suffix) =>
          `${candidate}\r\n${prefix}${address}${suffix}`,
      )
    : sdp;
};
