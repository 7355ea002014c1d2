import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { findText, parseXml } from "@/src/domain/dlna/xml";

import { buildDescription, buildSoapResponse } from "./documents";

/** A renderer on the loopback interface. Its position changes only by a seek or by assignment. */
export const startMockRenderer = async ({
  readsSubtitles = true,
  sink = "http-get:*:video/mp4:*",
  ...description
} = {}) => {
  const handlers = {
    GetProtocolInfo: () => ({ Sink: sink }),
    GetTransportInfo: () => ({ CurrentTransportState: tv.state }),
    GetPositionInfo: () => ({
      RelTime: tv.position,
      TrackDuration: tv.state === "STOPPED" ? "0:00:00" : "0:01:00",
      TrackURI: tv.loads.at(-1)?.mediaUrl ?? "",
    }),
    async SetAVTransportURI(request) {
      const metadata = parseXml(findText(request, "CurrentURIMetaData"));
      const subtitleUrl = findText(metadata, "CaptionInfoEx");
      const srt =
        readsSubtitles && subtitleUrl
          ? await (await fetch(subtitleUrl)).text()
          : "";
      tv.loads.push({
        mediaUrl: findText(request, "CurrentURI"),
        subtitleUrl,
        srt,
      });
    },
    Play: () => void (tv.state = "PLAYING"),
    Pause: () => void (tv.state = "PAUSED_PLAYBACK"),
    Seek: (request) => void (tv.position = findText(request, "Target")),
    Stop: () =>
      void Object.assign(tv, { state: "STOPPED", position: "00:00:00" }),
  };

  const server = createServer(async (request, response) => {
    if (request.method === "GET")
      return response.end(buildDescription(description));
    const [, action] = /#(\w+)/.exec(`${request.headers.soapaction}`);
    try {
      const values = await handlers[action](parseXml(await text(request)));
      tv.actions.push(action);
      response.end(buildSoapResponse(values));
    } catch {
      response.writeHead(500).end(buildSoapResponse({ errorCode: 501 }));
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const tv = {
    location: `http://127.0.0.1:${server.address().port}/description.xml`,
    state: "STOPPED",
    position: "00:00:00",
    actions: [],
    loads: [],
    /** An action whose handler is missing or throws is answered with a SOAP fault. */
    handlers,
    close: () => server.close().closeAllConnections(),
  };
  return tv;
};
