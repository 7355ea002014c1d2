import { createHttpParser, encodeHttpMessage } from "./httpMessage";
import { resolveDeviceUrl } from "./resolveDeviceUrl";

export const SSDP_ENDPOINT = { host: "239.255.255.250", port: 1900 };

/** Devices reply after a random delay of up to this length. */
export const MAXIMUM_REPLY_DELAY_MS = 1000;

const MAXIMUM_DATAGRAM_BYTES = 4096;

/** Renderers of later versions also answer to version 1. */
export const encodeSearchRequest = (): Uint8Array =>
  encodeHttpMessage("M-SEARCH * HTTP/1.1", {
    HOST: `${SSDP_ENDPOINT.host}:${SSDP_ENDPOINT.port}`,
    MAN: '"ssdp:discover"',
    MX: MAXIMUM_REPLY_DELAY_MS / 1000,
    ST: "urn:schemas-upnp-org:device:MediaRenderer:1",
  });

/** Returns the URL of the sender's description, or null when `datagram` is not a valid reply. */
export const parseSearchResponse = (
  datagram: Uint8Array,
  senderAddress: string,
): string | null => {
  const parser = createHttpParser("RESPONSE", MAXIMUM_DATAGRAM_BYTES);
  try {
    const { statusCode, headers } =
      parser.pushBytes(datagram) ?? parser.finishInput();
    return statusCode === 200
      ? resolveDeviceUrl(
          headers.get("location") ?? "",
          `http://${senderAddress}`,
        )
      : null;
  } catch {
    return null;
  }
};
