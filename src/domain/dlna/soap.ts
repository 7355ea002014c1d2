import type { HttpMessage } from "./httpMessage";
import {
  escapeXml,
  findText,
  parseXml,
  writeElement,
  type XmlNode,
} from "./xml";

/** UPnP requires the order of the service's specification. */
export type SoapArguments = Record<string, string | number>;

/** The device is reachable and refused the action. */
class SoapFaultError extends Error {
  override name = "SoapFaultError";
}

export const writeSoapRequest = (
  serviceType: string,
  action: string,
  actionArguments: SoapArguments,
): string => {
  const argumentMarkup = Object.entries(actionArguments)
    .map(([name, value]) => writeElement(name, escapeXml(`${value}`)))
    .join("");
  const call = writeElement(`u:${action}`, argumentMarkup, {
    "xmlns:u": serviceType,
  });
  const envelope = writeElement("s:Envelope", writeElement("s:Body", call), {
    "xmlns:s": "http://schemas.xmlsoap.org/soap/envelope/",
    "s:encodingStyle": "http://schemas.xmlsoap.org/soap/encoding/",
  });
  return `<?xml version="1.0" encoding="utf-8"?>${envelope}`;
};

export const parseSoapResponse = (
  action: string,
  { statusCode, body }: Pick<HttpMessage, "statusCode" | "body">,
): XmlNode => {
  const response = parseXml(body);
  if (statusCode === 200) return response;
  const errorCode = Number(findText(response, "errorCode"));
  throw new SoapFaultError(
    `Action ${action} failed with statusCode ${statusCode} and errorCode ${errorCode}`,
  );
};

/** A rejection handler for an action that the device may refuse. */
export const ignoreSoapFault = (error: unknown): undefined => {
  if (!(error instanceof SoapFaultError)) throw error;
};
