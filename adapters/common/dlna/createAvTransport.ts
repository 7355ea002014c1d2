import type { UpnpService } from "@/src/domain/dlna/deviceDescription";
import { ignoreSoapFault, type SoapArguments } from "@/src/domain/dlna/soap";
import {
  formatUpnpTime,
  parseTransportReport,
  type TransportReport,
} from "@/src/domain/dlna/transportReport";
import { parseXml, type XmlNode } from "@/src/domain/dlna/xml";

import { invokeAction } from "./invokeAction";
import type { Sockets } from "./sockets";

/** A renderer may respond to SetAVTransportURI, Play and Seek only after it has buffered. */
const BUFFERING_TIMEOUT_MS = 15_000;

/** `metadata` is a DIDL-Lite document. */
export type TransportSource = { url: string; metadata: string };

/**
 * Only a report shows whether a command took effect: renderers acknowledge commands that they ignore
 * and refuse redundant ones. `play`, `pause`, `seekTo` and `stop` therefore reject on network errors only.
 */
export type AvTransport = {
  setSource(source: TransportSource): Promise<unknown>;
  play(): Promise<unknown>;
  pause(): Promise<unknown>;
  /** Resolves with false when the renderer refuses. */
  seekTo(positionMs: number): Promise<boolean>;
  stop(): Promise<unknown>;
  fetchReport(): Promise<TransportReport>;
};

export const createAvTransport = (
  sockets: Sockets,
  service: UpnpService,
  signal?: AbortSignal,
): AvTransport => {
  const sendAction = (
    action: string,
    values: SoapArguments = {},
    timeoutMs?: number,
  ): Promise<XmlNode> =>
    invokeAction(
      sockets,
      { service, action, actionArguments: { InstanceID: 0, ...values } },
      { signal, timeoutMs },
    );

  return {
    setSource: ({ url, metadata }) =>
      sendAction(
        "SetAVTransportURI",
        { CurrentURI: url, CurrentURIMetaData: metadata },
        BUFFERING_TIMEOUT_MS,
      ),
    play: () =>
      sendAction("Play", { Speed: 1 }, BUFFERING_TIMEOUT_MS).catch(
        ignoreSoapFault,
      ),
    pause: () => sendAction("Pause").catch(ignoreSoapFault),
    async seekTo(positionMs) {
      const response = await sendAction(
        "Seek",
        { Unit: "REL_TIME", Target: formatUpnpTime(positionMs) },
        BUFFERING_TIMEOUT_MS,
      ).catch(ignoreSoapFault);
      return response !== undefined;
    },
    stop: () => sendAction("Stop").catch(ignoreSoapFault),
    // The state is read last, so the position 0 of a renderer that has just stopped is never taken as playing.
    fetchReport: async () =>
      parseTransportReport(
        (await sendAction("GetPositionInfo").catch(ignoreSoapFault)) ??
          parseXml(""),
        await sendAction("GetTransportInfo"),
      ),
  };
};
