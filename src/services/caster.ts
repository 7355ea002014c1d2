import type { TaskOptions } from "@/src/domain/cancellation";
import type { CastPresentation } from "@/src/domain/cast/castPresentation";
import type { CastStatus } from "@/src/domain/cast/castStatus";
import type { LineStep } from "@/src/domain/playback/machineState";

export type CastDevice = {
  id: string;
  name: string;
  /** A "receiver" is a TV that shows Cuewren's own page. It is connected by its code. */
  kind: "receiver" | "dlna";
};

export type CastTarget =
  { kind: "receiver"; code: string } | { kind: "dlna"; deviceId: string };

export type CastFeature =
  "speed" | "autoModes" | "trackChoice" | "offset" | "style" | "listenFirst";

/** Maps each feature that a TV lacks to one sentence that tells the learner why. */
export type CastLimitations = Partial<Record<CastFeature, string>>;

export type CastRequest = {
  /** An http(s) URL, or a URI that FileStore can read. */
  uri: string;
  title: string;
  hasVideo: boolean;
  /** 0 when unknown. */
  durationMs: number;
  startMs: number;
  presentation: CastPresentation;
  /** Set when the learner reports that the TV shows no subtitles. Requires `canBurnSubtitles`. */
  shouldBurnSubtitles: boolean;
};

/** Reports a preparation step of `loadMedia`, such as burning in subtitles. */
export type CastLoadOptions = TaskOptions & {
  /** `label` describes the step to the learner. */
  setLabel?(label: string): void;
};

export type CastCommand =
  | { type: "play" }
  | { type: "pause" }
  | { type: "seek"; positionMs: number }
  | { type: "step"; step: LineStep };

export type CastEndReason = "lost" | "stalled" | "failed" | "stoppedOnTv";

export type CastEvent =
  /** Emitted at least every 2 s once media is loaded. Stalls are detected from its position. */
  | { type: "status"; status: CastStatus }
  /** The connection has released its resources. `disconnect` does not emit it. */
  | { type: "closed"; reason: CastEndReason };

/** What the TV can do with the loaded media. */
export type CastCapabilities = {
  limitations: CastLimitations;
  /** True when loading again with `shouldBurnSubtitles` would change what the TV shows. */
  canBurnSubtitles: boolean;
};

export type CastConnection = {
  deviceName: string;
  /**
   * Replaces the TV's media and starts it at `request.startMs`. It rejects with UserFacingError when
   * the TV cannot play the media or the connection closes, and with CancellationError on abort.
   */
  loadMedia(
    request: CastRequest,
    options?: CastLoadOptions,
  ): Promise<CastCapabilities>;
  /** Applies the parts of `presentation` that the TV supports. */
  setPresentation(presentation: CastPresentation): void;
  sendCommand(command: CastCommand): void;
  /** Returns a function that removes `listener`. */
  addListener(listener: (event: CastEvent) => void): () => void;
  /** Stops the TV and ends its access to the media. Further calls have no effect. */
  disconnect(): void;
};

/** One protocol for finding and controlling TVs. */
export type CastProvider<Target extends CastTarget = CastTarget> = {
  /** Searches the network once. */
  discover(signal?: AbortSignal): Promise<CastDevice[]>;
  /** Rejects with UserFacingError when the TV refuses or is unreachable. */
  connect(target: Target, signal?: AbortSignal): Promise<CastConnection>;
};

export type ReceiverProvider = CastProvider<CastTarget & { kind: "receiver" }>;
export type DlnaProvider = CastProvider<CastTarget & { kind: "dlna" }>;

export type Caster = CastProvider & {
  /** The address to open in a TV's browser. */
  receiverUrl: string;
  /** False where the platform has no sockets. */
  supportsDlna: boolean;
};
