import { createStore, type StoreApi } from "zustand/vanilla";

import type { CastStatus } from "@/src/domain/cast/castStatus";
import type { LineStep } from "@/src/domain/playback/machineState";
import type { CastCapabilities, CastConnection } from "@/src/services/caster";

import type { PlaybackStore } from "./playbackStore";

/** Conditions on the TV that the remote explains to the learner. */
export type CastWarnings = Partial<
  Pick<CastStatus, "isAutoplayBlocked" | "isSilent" | "missedStartMs">
>;

/** The playback of one media item on a TV. */
export type CastSession = CastCapabilities & {
  mediaId: string;
  connection: CastConnection;
  store: PlaybackStore;
  warnings: StoreApi<CastWarnings>;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  stepLine(step: LineStep): void;
  getPositionMs(): number;
  /** Stops following the TV and saves its position. The connection stays open. */
  release(): Promise<void>;
};

type CastState = {
  session: CastSession | null;
  /** The item that the Player must open paused after its cast, until the Player has taken it over. */
  pausedMediaId: string | null;
};

/** It is not persisted. */
export type CastStore = StoreApi<CastState>;

export const createCastStore = (): CastStore =>
  createStore<CastState>(() => ({
    session: null,
    pausedMediaId: null,
  }));
