import { findText, type XmlNode } from "./xml";
import { formatTimestamp } from "../export/formatTimestamp";

type TransportState = "playing" | "paused" | "stopped" | "transitioning";

/** What a renderer says about its playback. */
export type TransportReport = {
  state: TransportState;
  /** Usually in whole seconds. Null when the renderer does not report it. */
  positionMs: number | null;
  /** 0 when unknown. */
  durationMs: number;
  trackUri: string;
};

const TRANSPORT_STATES = new Map<string, TransportState>([
  ["PLAYING", "playing"],
  ["PAUSED_PLAYBACK", "paused"],
  ["STOPPED", "stopped"],
  ["NO_MEDIA_PRESENT", "stopped"],
]);

const UPNP_TIME = /^\+?(\d{1,3}):([0-5]?\d):([0-5]?\d(?:\.\d+)?)$/;

const parseUpnpTime = (text: string): number | null => {
  const match = UPNP_TIME.exec(text);
  if (!match) return null;
  const [hours, minutes, seconds] = match.slice(1).map(Number);
  return Math.round((hours * 3600 + minutes * 60 + seconds) * 1000);
};

/** Rounds down to whole seconds, the only precision that all renderers accept. */
export const formatUpnpTime = (timeMs: number): string =>
  formatTimestamp(Math.floor(timeMs), ".").split(".")[0];

/** Takes the responses to GetPositionInfo and GetTransportInfo. */
export const parseTransportReport = (
  positionInfo: XmlNode,
  transportInfo: XmlNode,
): TransportReport => ({
  state:
    TRANSPORT_STATES.get(findText(transportInfo, "CurrentTransportState")) ??
    "transitioning",
  positionMs: parseUpnpTime(findText(positionInfo, "RelTime")),
  durationMs: parseUpnpTime(findText(positionInfo, "TrackDuration")) ?? 0,
  trackUri: findText(positionInfo, "TrackURI"),
});
