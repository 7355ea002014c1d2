import type { MediaItem } from "@/src/data/mediaItem";
import type { TransportEvent } from "@/src/domain/playback/machineState";
import type { Transport } from "@/src/domain/playback/transport";

export type PlayerSource = {
  /** An http(s) URL, or the result of `FileStore.resolveUri`. */
  url: string;
  /** Shown in the media notification. */
  title: string;
  artworkUrl: string | null;
};

export type MediaInfo = {
  /** 0 for a live stream. */
  durationMs: number;
  isSeekable: boolean;
  /** The picture's width divided by its height; null when there is no picture. */
  aspectRatio: number | null;
  /** False when the volume is limited to 1. */
  canBoostVolume: boolean;
  /** The tracks that `selectAudioTrack` accepts; empty where the platform cannot switch tracks. */
  audioTracks: MediaItem["audioTracks"];
};

export type PlayerEvent =
  | TransportEvent
  /** Emitted when the source is ready for commands, and again whenever `info` may have changed. */
  | { type: "loaded"; info: MediaInfo }
  | { type: "bufferingChanged"; isBuffering: boolean }
  /** `isDecodeError` is true when the data is known to have arrived. */
  | { type: "failed"; isDecodeError: boolean };

/** Playback of one source. */
export type Player = Transport & {
  /** The platform's video object. Only the VideoSurface component interprets it. */
  surface: object;
  /** Loads `source`, paused at its start. Call it once; a "loaded" or "failed" event follows. */
  loadSource(source: PlayerSource, onEvent: (event: PlayerEvent) => void): void;
  /** Preserves the pitch. */
  setSpeed(speed: number): void;
  /** `volume` is an amplitude factor from 0 to 2. */
  setVolume(volume: number): void;
  /** Absent where the platform plays only the first audio track. */
  selectAudioTrack?(index: number): void;
  /** Shows the media notification and keeps the audio playing while the app is hidden. */
  setBackgroundPlayback(isEnabled: boolean): void;
  /** Stops playback and events. The player must not be used afterwards. */
  release(): void;
};
