import truncate from "lodash/truncate";

import { resolveDeviceUrl } from "./resolveDeviceUrl";
import { findElements, findText, getText, parseXml, type XmlNode } from "./xml";

export type UpnpService = { type: string; controlUrl: string };

export type DeviceDescription = {
  name: string;
  manufacturer: string;
  avTransport: UpnpService;
  connectionManager: UpnpService | null;
};

const MAXIMUM_NAME_LENGTH = 64;

/** Includes bidirectional overrides, which would reorder the sentence around a name. */
const SPACE_OR_CONTROL = /[\s\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;

const findService = (
  root: XmlNode,
  serviceName: string,
  baseUrl: string,
): UpnpService | null => {
  // The type is sent back in a header, so only this exact form is accepted.
  const typePattern = new RegExp(
    `^urn:schemas-upnp-org:service:${serviceName}:\\d$`,
  );
  const typeElement = findElements(root, "serviceType").find((element) =>
    typePattern.test(getText(element)),
  );
  if (!typeElement?.parent) return null;
  const controlUrl = resolveDeviceUrl(
    findText(typeElement.parent, "controlURL"),
    baseUrl,
  );
  return controlUrl ? { type: getText(typeElement), controlUrl } : null;
};

/** Throws unless the device has an AVTransport service on the host of `location`. */
export const parseDeviceDescription = (
  xml: string,
  location: string,
): DeviceDescription => {
  const root = parseXml(xml);
  const baseUrl =
    resolveDeviceUrl(findText(root, "URLBase"), location) ?? location;
  const avTransport = findService(root, "AVTransport", baseUrl);
  if (!avTransport)
    throw new Error(
      `location ${location} describes no usable AVTransport service`,
    );

  const name = findText(root, "friendlyName")
    .replace(SPACE_OR_CONTROL, " ")
    .trim();
  return {
    name: truncate(name, { length: MAXIMUM_NAME_LENGTH }) || "TV",
    manufacturer: findText(root, "manufacturer"),
    avTransport,
    connectionManager: findService(root, "ConnectionManager", baseUrl),
  };
};
