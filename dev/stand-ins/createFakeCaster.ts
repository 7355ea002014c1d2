import { createEventEmitter } from "@/adapters/common/createEventEmitter";
import { ApiRefusalError } from "@/src/domain/apiErrors";
import type { CastPresentation } from "@/src/domain/cast/castPresentation";
import type { CastStatus } from "@/src/domain/cast/castStatus";
import type {
  CastCapabilities,
  CastConnection,
  CastDevice,
  Caster,
  CastEvent,
  CastRequest,
} from "@/src/services/caster";

export const FAKE_TV_CODE = "BCDFGH";

const DEVICES: Record<CastDevice["kind"], CastDevice> = {
  receiver: { id: "receiver-1", name: "Living room TV", kind: "receiver" },
  dlna: { id: "dlna-1", name: "Bedroom TV", kind: "dlna" },
};

const CAPABILITIES: Record<CastDevice["kind"], CastCapabilities> = {
  receiver: { limitations: {}, canBurnSubtitles: false },
  dlna: {
    limitations: {
      speed: "This TV plays at one speed.",
      autoModes: "This TV can't stop exactly at the end of a line.",
      style: "This TV draws subtitles in its own style.",
      listenFirst: "This TV can't hide subtitles line by line.",
    },
    canBurnSubtitles: true,
  },
};

const INITIAL_STATUS: CastStatus = {
  isPlaying: true,
  isRepeatPending: false,
  hasEnded: false,
  positionMs: 0,
  currentCueIndex: null,
  durationMs: 0,
  isSeekable: true,
  isBuffering: false,
  isAutoplayBlocked: false,
};

/** The TV's side of the connection. Its position changes only through a seek or `reportStatus`. */
type FakeTv = {
  isConnected: boolean;
  request?: CastRequest;
  presentation?: CastPresentation;
  reportStatus(changes: Partial<CastStatus>): void;
  dropConnection(): void;
};

export const createFakeCaster = (): Caster & { tv: FakeTv } => {
  const { addListener, emitEvent } = createEventEmitter<CastEvent>();
  let status = INITIAL_STATUS;

  const tv: FakeTv = {
    isConnected: false,
    reportStatus(changes) {
      status = { ...status, ...changes };
      emitEvent({ type: "status", status });
    },
    dropConnection() {
      tv.isConnected = false;
      emitEvent({ type: "closed", reason: "lost" });
    },
  };

  const createConnection = ({ kind, name }: CastDevice): CastConnection => ({
    deviceName: name,
    async loadMedia(request) {
      const { presentation, startMs, durationMs } = request;
      Object.assign(tv, { request, presentation });
      tv.reportStatus({ ...INITIAL_STATUS, positionMs: startMs, durationMs });
      return CAPABILITIES[kind];
    },
    setPresentation(presentation) {
      tv.presentation = presentation;
    },
    sendCommand(command) {
      if (command.type === "seek")
        tv.reportStatus({ positionMs: command.positionMs });
      else tv.reportStatus({ isPlaying: command.type !== "pause" });
    },
    addListener,
    disconnect() {
      tv.isConnected = false;
    },
  });

  return {
    tv,
    receiverUrl: "https://cuewren.example/tv",
    supportsDlna: true,
    discover: async () => Object.values(DEVICES),
    async connect(target) {
      if (target.kind === "receiver" && target.code !== FAKE_TV_CODE)
        throw new ApiRefusalError(404, "No TV is showing that code.");
      tv.isConnected = true;
      return createConnection(DEVICES[target.kind]);
    },
  };
};
