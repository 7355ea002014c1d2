import { createStore } from "zustand/vanilla";

import type { MediaItem } from "@/src/data/mediaItem";
import type { CastStatus } from "@/src/domain/cast/castStatus";
import { createStallDetector } from "@/src/domain/cast/createStallDetector";
import type {
  CastCapabilities,
  CastConnection,
  CastEndReason,
} from "@/src/services/caster";
import type { CastSession, CastWarnings } from "@/src/storage/castStore";
import { createPlaybackStore } from "@/src/storage/playbackStore";

import type { AppContext } from "../appContext";
import {
  followPresentation,
  type PresentationSource,
} from "./followPresentation";
import { createProgressSaver } from "../playback/createProgressSaver";
import { SYSTEM_CLOCK } from "../playback/systemClock";

type SessionRequest = PresentationSource & {
  item: MediaItem;
  startMs: number;
  /** Has loaded `item`. */
  connection: CastConnection;
  capabilities: CastCapabilities;
  onEnd(reason: CastEndReason): void;
  onItemDeleted(): void;
};

/** Mirrors the TV's playback in a store that the Player's components can display. */
export const createCastSession = (
  context: AppContext,
  request: SessionRequest,
): CastSession => {
  const { item, connection, onEnd } = request;
  const store = createPlaybackStore();
  const warnings = createStore<CastWarnings>(() => ({}));
  const progressSaver = createProgressSaver(context, item);
  const isStalled = createStallDetector();
  let { tracks } = request.initialPresentation;

  // A TV that had to start from the beginning moves the learner's position only once it has passed it.
  const getPositionToSaveMs = (): number =>
    Math.max(
      store.getState().positionMs,
      warnings.getState().missedStartMs ?? 0,
    );

  const handleStatus = (status: CastStatus): void => {
    const {
      currentCueIndex,
      isAutoplayBlocked,
      isSilent,
      missedStartMs,
      ...playbackState
    } = status;
    const currentCue = tracks.a?.cues[currentCueIndex ?? -1] ?? null;
    store.setState({ ...playbackState, currentCue });
    warnings.setState({ isAutoplayBlocked, isSilent, missedStartMs });
    progressSaver.handleViewChange({
      ...store.getState(),
      positionMs: getPositionToSaveMs(),
    });
    if (isStalled(status, SYSTEM_CLOCK.getTimeMs())) onEnd("stalled");
  };

  store.setState({
    status: "ready",
    isPlaying: true,
    positionMs: request.startMs,
    durationMs: item.durationMs,
  });
  const cleanups = [
    connection.addListener((event) =>
      event.type === "status"
        ? handleStatus(event.status)
        : onEnd(event.reason),
    ),
    context.database.records.subscribe(({ mediaItems }) => {
      if (!mediaItems.has(item.id)) request.onItemDeleted();
    }),
    followPresentation(context, request, (presentation) => {
      connection.setPresentation(presentation);
      tracks = presentation.tracks;
    }),
  ];

  return {
    ...request.capabilities,
    mediaId: item.id,
    connection,
    store,
    warnings,
    play: () => connection.sendCommand({ type: "play" }),
    pause: () => connection.sendCommand({ type: "pause" }),
    stepLine: (step) => connection.sendCommand({ type: "step", step }),
    seekTo(targetMs) {
      if (!store.getState().isSeekable) return;
      const positionMs = Math.max(0, targetMs);
      // The seek bar would otherwise jump back until the TV reports.
      store.setState({ positionMs });
      connection.sendCommand({ type: "seek", positionMs });
    },
    getPositionMs: () => store.getState().positionMs,
    async release() {
      cleanups.splice(0).forEach((cleanUp) => cleanUp());
      const lastPositionMs = Math.round(getPositionToSaveMs());
      await context.database.runTransaction((transaction) => {
        if (transaction.getRecord("mediaItems", item.id))
          transaction.updateRecord("mediaItems", item.id, { lastPositionMs });
      });
    },
  };
};
