import { formatUpnpTime } from "./transportReport";
import { escapeXml, writeElement } from "./xml";

export const SUBTITLE_MIME_TYPE = "text/srt";

/** Byte seeking, no transcoding, and the flags for streaming, background transfer, stalling and DLNA 1.5. */
export const CONTENT_FEATURES =
  "DLNA.ORG_OP=01;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=01700000000000000000000000000000";

type DidlItem = {
  title: string;
  hasVideo: boolean;
  /** 0 when unknown. */
  durationMs: number;
  mimeType: string;
  mediaUrl: string;
  sizeBytes?: number;
  subtitleUrl?: string;
};

/** LG and Kodi read the `res` element; Samsung reads the `sec` elements. */
const writeSubtitleElements = (subtitleUrl: string): string[] => {
  const url = escapeXml(subtitleUrl);
  return [
    writeElement("res", url, {
      protocolInfo: `http-get:*:${SUBTITLE_MIME_TYPE}:*`,
    }),
    writeElement("sec:CaptionInfoEx", url, { "sec:type": "srt" }),
    writeElement("sec:CaptionInfo", url, { "sec:type": "srt" }),
  ];
};

/** Writes the metadata of SetAVTransportURI. */
export const writeDidlLite = (item: DidlItem): string => {
  const { durationMs, subtitleUrl } = item;
  const properties = [
    writeElement("dc:title", escapeXml(item.title)),
    writeElement(
      "upnp:class",
      item.hasVideo
        ? "object.item.videoItem"
        : "object.item.audioItem.musicTrack",
    ),
    writeElement("res", escapeXml(item.mediaUrl), {
      protocolInfo: `http-get:*:${item.mimeType}:${CONTENT_FEATURES}`,
      size: item.sizeBytes,
      duration: durationMs > 0 ? formatUpnpTime(durationMs) : undefined,
    }),
    ...(subtitleUrl ? writeSubtitleElements(subtitleUrl) : []),
  ];
  return writeElement(
    "DIDL-Lite",
    writeElement("item", properties.join(""), {
      id: 1,
      parentID: 0,
      restricted: 1,
    }),
    {
      xmlns: "urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/",
      "xmlns:dc": "http://purl.org/dc/elements/1.1/",
      "xmlns:upnp": "urn:schemas-upnp-org:metadata-1-0/upnp/",
      "xmlns:sec": "http://www.sec.co.kr/",
    },
  );
};
