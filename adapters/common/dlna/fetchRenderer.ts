import { parseDeviceDescription } from "@/src/domain/dlna/deviceDescription";
import { parseSinkMimeTypes, type Renderer } from "@/src/domain/dlna/renderer";
import { ignoreSoapFault } from "@/src/domain/dlna/soap";

import { invokeAction } from "./invokeAction";
import { sendHttpRequest } from "./sendHttpRequest";
import type { Sockets } from "./sockets";

/** Rejects when `location` does not describe a renderer that can be controlled. */
export const fetchRenderer = async (
  sockets: Sockets,
  location: string,
  signal?: AbortSignal,
): Promise<Renderer> => {
  const { body, localAddress } = await sendHttpRequest(
    sockets,
    { method: "GET", url: location },
    { signal },
  );
  const description = parseDeviceDescription(body, location);
  const service = description.connectionManager;
  const protocolInfo =
    service &&
    (await invokeAction(
      sockets,
      { service, action: "GetProtocolInfo" },
      { signal },
    ).catch(ignoreSoapFault));
  return {
    ...description,
    localAddress,
    mimeTypes: protocolInfo ? parseSinkMimeTypes(protocolInfo) : [],
  };
};
