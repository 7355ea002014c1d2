import type { UpnpService } from "@/src/domain/dlna/deviceDescription";
import {
  parseSoapResponse,
  type SoapArguments,
  writeSoapRequest,
} from "@/src/domain/dlna/soap";
import type { XmlNode } from "@/src/domain/dlna/xml";

import { type RequestOptions, sendHttpRequest } from "./sendHttpRequest";
import type { Sockets } from "./sockets";

type ActionCall = {
  service: UpnpService;
  action: string;
  actionArguments?: SoapArguments;
};

/** Rejects with SoapFaultError when the device refuses `action`. */
export const invokeAction = async (
  sockets: Sockets,
  { service, action, actionArguments = {} }: ActionCall,
  options: RequestOptions,
): Promise<XmlNode> => {
  const response = await sendHttpRequest(
    sockets,
    {
      method: "POST",
      url: service.controlUrl,
      headers: {
        "Content-Type": 'text/xml; charset="utf-8"',
        SOAPACTION: `"${service.type}#${action}"`,
      },
      body: writeSoapRequest(service.type, action, actionArguments),
    },
    options,
  );
  return parseSoapResponse(action, response);
};
