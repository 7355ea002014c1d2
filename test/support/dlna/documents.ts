import { DEFAULT_TRACK_STYLES } from "@/src/data/subtitleStyle";

import { buildLoadedTrack } from "../records";

export const buildSearchResponse = (location) =>
  Buffer.from(`HTTP/1.1 200 OK\r\nEXT:\r\nLOCATION: ${location}\r\n\r\n`);

export const buildDescription = ({
  name = "Living room",
  manufacturer = "Acme",
  serviceType = "urn:schemas-upnp-org:service:AVTransport:1",
  controlUrl = "/control",
  urlBase = "",
} = {}) => `<?xml version="1.0"?>
<root xmlns="urn:schemas-upnp-org:device-1-0"><URLBase>${urlBase}</URLBase><device>
  <friendlyName>${name}</friendlyName><manufacturer>${manufacturer}</manufacturer>
  <serviceList>
    <service><serviceType>urn:schemas-upnp-org:service:ConnectionManager:1</serviceType><controlURL>/manager</controlURL></service>
    <service><serviceType>${serviceType}</serviceType><controlURL>${controlUrl}</controlURL></service>
  </serviceList>
</device></root>`;

export const buildSoapResponse = (values = {}) =>
  `<s:Envelope><s:Body><u:Response>${Object.entries(values)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join("")}</u:Response></s:Body></s:Envelope>`;

/** Track A has a 2 s line every 5 s, from 5.6 s. Track B translates it. */
export const buildPresentation = ({ offsetMs = 0, hasTracks = true } = {}) => {
  const buildRows = (text) =>
    [1, 2, 3, 4, 5, 6, 7, 8].map((number) => [
      number * 5000 + 600,
      number * 5000 + 2600,
      `${text} ${number}`,
    ]);
  return {
    tracks: hasTracks
      ? {
          a: buildLoadedTrack(buildRows("Zeile"), { offsetMs }),
          b: buildLoadedTrack(buildRows("Line"), { id: "track-2" }),
        }
      : { a: null, b: null },
    settings: { trackStyles: DEFAULT_TRACK_STYLES },
  };
};

export const buildCastRequest = (overrides = {}) => ({
  uri: "app://media/film.mp4",
  title: "Film",
  hasVideo: true,
  durationMs: 60_000,
  startMs: 0,
  presentation: buildPresentation(),
  shouldBurnSubtitles: false,
  ...overrides,
});
