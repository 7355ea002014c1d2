import PQueue from "p-queue";

import { throwIfCancelled } from "@/src/domain/cancellation";
import type { Renderer } from "@/src/domain/dlna/renderer";
import {
  applyMissedStart,
  applyReport,
  type RendererPlayback,
} from "@/src/domain/dlna/rendererPlayback";
import type { CastEndReason } from "@/src/services/caster";

import { createAvTransport } from "./createAvTransport";
import type { DlnaDependencies } from "./dlnaDependencies";
import { type DlnaMedia, type Publication, publishMedia } from "./publishMedia";
import { startPlayback } from "./startPlayback";

const POLL_INTERVAL_MS = 500;
/** This many consecutive requests fail before the connection counts as lost. */
const MAXIMUM_FAILURE_COUNT = 2;

type PlayerOptions = {
  renderer: Renderer;
  media: DlnaMedia;
  startMs: number;
  onChange(playback: RendererPlayback): void;
  onEnd(reason: CastEndReason): void;
};

/** Plays one media file on a renderer. Commands change `getPlayback` at once and are sent in order. */
export type RendererPlayer = {
  start(): Promise<void>;
  getPlayback(): RendererPlayback;
  hasServedSubtitles(): boolean;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  /** Reloads the media at the same position, since a renderer reads subtitles only when it loads. */
  setSubtitles(srt: string): void;
  /** Stops polling and serving. It sends no command to the renderer. */
  release(): void;
};

export const createRendererPlayer = (
  dependencies: DlnaDependencies,
  { renderer, media, startMs, onChange, onEnd }: PlayerOptions,
): RendererPlayer => {
  const controller = new AbortController();
  const { signal } = controller;
  const transport = createAvTransport(
    dependencies.sockets,
    renderer.avTransport,
    signal,
  );
  const requests = new PQueue({ concurrency: 1 });
  let { srt } = media;
  let publication: Publication | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let failureCount = 0;
  let playback: RendererPlayback = {
    phase: "playing",
    isBuffering: true,
    positionMs: startMs,
    durationMs: media.durationMs,
    trackUri: "",
    updatedAtMs: performance.now(),
    lastSeek: null,
  };

  const updatePlayback = (changes: Partial<RendererPlayback>): void => {
    playback = { ...playback, ...changes, updatedAtMs: performance.now() };
    if (signal.aborted) return;
    if (playback.phase === "stopped") onEnd("stoppedOnTv");
    else onChange(playback);
  };

  const enqueueRequest = (sendRequest: () => Promise<unknown>): void =>
    void requests.add(sendRequest).then(
      () => {
        failureCount = 0;
      },
      () => {
        failureCount += 1;
        if (!signal.aborted && failureCount >= MAXIMUM_FAILURE_COUNT)
          onEnd("lost");
      },
    );

  const loadAtCurrentPosition = async (): Promise<void> => {
    const previousPublication = publication;
    const targetMs = playback.durationMs > 0 ? playback.positionMs : 0;
    updatePlayback({ isBuffering: true });
    try {
      publication = await publishMedia(dependencies, renderer, {
        ...media,
        srt,
      });
      const { hasReachedStart } = await startPlayback(
        transport,
        publication,
        targetMs,
      );
      if (!hasReachedStart) updatePlayback(applyMissedStart(playback));
    } finally {
      previousPublication?.close();
      if (signal.aborted) publication?.close();
    }
    if (playback.phase === "paused") await transport.pause();
    const { trackUri } = await transport.fetchReport();
    updatePlayback({ trackUri, isBuffering: false });
  };

  const enqueueReload = (): void =>
    void requests.add(loadAtCurrentPosition).catch(() => {
      if (!signal.aborted) onEnd("failed");
    });

  const pollRenderer = async (): Promise<void> => {
    const report = await transport.fetchReport();
    // The report predates any command that is waiting in the queue.
    if (requests.size === 0)
      updatePlayback(applyReport(playback, report, performance.now()));
  };

  const restartAt = (positionMs: number): void => {
    updatePlayback({
      phase: "playing",
      positionMs,
      lastSeek: null,
      missedStartMs: undefined,
    });
    enqueueReload();
  };

  return {
    getPlayback: () => playback,
    hasServedSubtitles: () => publication?.hasServedSubtitles() ?? false,
    async start() {
      await requests.add(loadAtCurrentPosition);
      throwIfCancelled(signal);
      pollTimer = setInterval(() => {
        if (requests.pending === 0) enqueueRequest(pollRenderer);
      }, POLL_INTERVAL_MS);
    },
    play() {
      if (playback.phase === "ended") return restartAt(0);
      updatePlayback({ phase: "playing" });
      enqueueRequest(transport.play);
    },
    pause() {
      if (playback.phase === "ended") return;
      updatePlayback({ phase: "paused" });
      enqueueRequest(transport.pause);
    },
    seekTo(targetMs) {
      if (playback.phase === "ended") return restartAt(targetMs);
      const seek = { targetMs, acknowledgedAtMs: Infinity };
      updatePlayback({ positionMs: targetMs, lastSeek: seek });
      enqueueRequest(async () => {
        if (playback.lastSeek !== seek) return;
        await transport.seekTo(targetMs).finally(() => {
          seek.acknowledgedAtMs = performance.now();
        });
      });
    },
    setSubtitles(newSrt) {
      if (newSrt === srt) return;
      srt = newSrt;
      if (playback.phase !== "ended") enqueueReload();
    },
    release() {
      controller.abort();
      clearInterval(pollTimer);
      publication?.close();
    },
  };
};
