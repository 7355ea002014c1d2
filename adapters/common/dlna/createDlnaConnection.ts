import debounce from "lodash/debounce";
import noop from "lodash/noop";

import { throwIfCancelled } from "@/src/domain/cancellation";
import type { CastPresentation } from "@/src/domain/cast/castPresentation";
import type { Renderer } from "@/src/domain/dlna/renderer";
import { getCastStatus } from "@/src/domain/dlna/rendererPlayback";
import { writeMergedSrt } from "@/src/domain/dlna/writeMergedSrt";
import { UserFacingError } from "@/src/domain/errors";
import { buildLines, type Line } from "@/src/domain/playback/lines";
import type {
  CastConnection,
  CastEndReason,
  CastEvent,
  CastLoadOptions,
  CastRequest,
} from "@/src/services/caster";

import { burnSubtitles } from "./burnSubtitles";
import { createAvTransport } from "./createAvTransport";
import {
  createRendererPlayer,
  type RendererPlayer,
} from "./createRendererPlayer";
import type { DlnaDependencies } from "./dlnaDependencies";
import { executeCommand } from "./executeCommand";
import { getDlnaCapabilities } from "./getDlnaCapabilities";
import type { DlnaMedia } from "./publishMedia";
import {
  checkNeedsBurnIn,
  describeBurnedCopy,
  describeOriginalMedia,
} from "./subtitleDelivery";
import { createEventEmitter } from "../createEventEmitter";

/** Consecutive taps on an offset stepper cause one reload. */
const RELOAD_DEBOUNCE_MS = 1000;

/** A failed or cancelled `loadMedia` closes the connection. */
export const createDlnaConnection = (
  dependencies: DlnaDependencies,
  renderer: Renderer,
): CastConnection => {
  const { addListener, emitEvent } = createEventEmitter<CastEvent>();
  const controller = new AbortController();
  const { signal } = controller;
  const { stop: stopRenderer } = createAvTransport(
    dependencies.sockets,
    renderer.avTransport,
  );
  let player: RendererPlayer | undefined;
  let burnedCopyUri: string | undefined;
  let lines: Line[] = [];

  const updateLines = ({ tracks }: CastPresentation): void => {
    lines = buildLines(tracks.a, 0);
  };

  const scheduleSubtitleUpdate = debounce(({ tracks }: CastPresentation) => {
    if (!burnedCopyUri) player?.setSubtitles(writeMergedSrt(tracks));
  }, RELOAD_DEBOUNCE_MS);

  const releaseMedia = (): void => {
    scheduleSubtitleUpdate.cancel();
    player?.release();
    player = undefined;
    // The start-up sweep removes a copy that cannot be deleted now.
    if (burnedCopyUri) dependencies.files.deleteFile(burnedCopyUri).catch(noop);
    burnedCopyUri = undefined;
  };

  const stopMedia = async (): Promise<void> => {
    const hasLoadedMedia = player !== undefined;
    releaseMedia();
    if (hasLoadedMedia) await stopRenderer();
  };

  const disconnect = (): void => {
    controller.abort();
    // The renderer may be unreachable, and has lost access to the media in any case.
    stopMedia().catch(noop);
  };

  const endConnection = (reason: CastEndReason): void => {
    // Stop would interrupt whatever the TV has switched to.
    if (reason === "stoppedOnTv") releaseMedia();
    disconnect();
    emitEvent({ type: "closed", reason });
  };

  const playMedia = async (
    media: DlnaMedia,
    startMs: number,
  ): Promise<RendererPlayer> => {
    throwIfCancelled(signal);
    const newPlayer = createRendererPlayer(dependencies, {
      renderer,
      media,
      startMs,
      onChange: (playback) =>
        emitEvent({ type: "status", status: getCastStatus(playback, lines) }),
      onEnd: endConnection,
    });
    player = newPlayer;
    await newPlayer.start();
    return newPlayer;
  };

  const replaceMedia = async (
    request: CastRequest,
    options: CastLoadOptions,
  ): Promise<void> => {
    throwIfCancelled(options.signal);
    await stopMedia();
    updateLines(request.presentation);
    const original = await describeOriginalMedia(
      dependencies,
      renderer,
      request,
      signal,
    );
    if (!request.shouldBurnSubtitles || original.srt === "") {
      const originalPlayer = await playMedia(original, request.startMs);
      if (!(await checkNeedsBurnIn(renderer, original, originalPlayer, signal)))
        return;
      await stopMedia();
    }
    burnedCopyUri = await burnSubtitles(dependencies, request, {
      ...options,
      signal,
    });
    options.setLabel?.(`Starting on ${renderer.name}`);
    await playMedia(
      describeBurnedCopy(original, burnedCopyUri),
      request.startMs,
    );
  };

  return {
    deviceName: renderer.name,
    disconnect,
    addListener,
    setPresentation(presentation) {
      updateLines(presentation);
      scheduleSubtitleUpdate(presentation);
    },
    sendCommand(command) {
      if (player) executeCommand(player, command, lines);
    },
    async loadMedia(request, options = {}) {
      options.signal?.addEventListener("abort", disconnect);
      try {
        await replaceMedia(request, options);
        return getDlnaCapabilities(
          renderer,
          request,
          burnedCopyUri !== undefined,
        );
      } catch (cause) {
        disconnect();
        throwIfCancelled(options.signal);
        if (cause instanceof UserFacingError) throw cause;
        throw new UserFacingError(
          `${renderer.name} couldn't play this. If the TV asks for permission, allow it and try again.`,
          { cause },
        );
      } finally {
        options.signal?.removeEventListener("abort", disconnect);
      }
    },
  };
};
