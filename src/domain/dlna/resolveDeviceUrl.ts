import attempt from "lodash/attempt";

/**
 * Resolves a URL that a device supplied. Returns null unless the result is plain HTTP on the host of
 * `baseUrl`, so that a device cannot direct the phone's requests at another host.
 */
export const resolveDeviceUrl = (
  reference: string,
  baseUrl: string,
): string | null => {
  const url = attempt(() => new URL(reference, baseUrl));
  const isAllowed =
    reference !== "" &&
    url instanceof URL &&
    url.protocol === "http:" &&
    url.port !== "0" &&
    url.hostname === new URL(baseUrl).hostname;
  return isAllowed ? url.href : null;
};
