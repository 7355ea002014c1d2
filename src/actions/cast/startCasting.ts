import { throwIfCancelled } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import { getResumePositionMs } from "@/src/domain/playback/resumePosition";
import type { CastConnection, CastTarget } from "@/src/services/caster";
import { requireMediaItem } from "@/src/storage/mediaItems";
import { getPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { prepareAudioTrack } from "../media/prepareAudioTrack";
import { runTask, type TaskControls } from "../runTask";
import { createCastSession } from "./createCastSession";
import { createPresentationLoader } from "./createPresentationLoader";
import { returnToPhone, stopCasting } from "./stopCasting";

export const CAST_TASK_KEY = "cast";

type CastOptions = { mediaId: string; shouldBurnSubtitles?: boolean };

const loadOnTv = async (
  context: AppContext,
  connection: CastConnection,
  { mediaId, shouldBurnSubtitles = false }: CastOptions,
  controls: TaskControls,
): Promise<void> => {
  const { database } = context;
  const item = requireMediaItem(database, mediaId);

  controls.setLabel(`Starting on ${connection.deviceName}`);
  const { audioTrackIndex } = getPlayerPrefs(database, mediaId);
  const uri = await prepareAudioTrack(context, item, audioTrackIndex);
  const loadPresentation = createPresentationLoader(database, mediaId);
  const presentation = await loadPresentation();
  const startMs = getResumePositionMs(item);
  const { title, hasVideo, durationMs } = item;
  const capabilities = await connection.loadMedia(
    {
      uri,
      title,
      hasVideo,
      durationMs,
      startMs,
      presentation,
      shouldBurnSubtitles,
    },
    controls,
  );
  throwIfCancelled(controls.signal);

  const session = createCastSession(context, {
    item,
    startMs,
    connection,
    capabilities,
    loadPresentation,
    initialPresentation: presentation,
    onEnd: (reason) => returnToPhone(context, connection.deviceName, reason),
    onItemDeleted: () => void stopCasting(context),
  });
  context.cast.setState({ session });
};

const loadOrDisconnect: typeof loadOnTv = async (
  context,
  connection,
  options,
  controls,
) => {
  try {
    await context.cast.getState().session?.release();
    await loadOnTv(context, connection, options, controls);
  } catch (error) {
    connection.disconnect();
    await stopCasting(context);
    throw error;
  }
};

/** Connects to `target` and plays `mediaId` there. A cast on another TV ends once `target` has accepted. */
export const startCasting = (
  context: AppContext,
  mediaId: string,
  target: CastTarget,
): Promise<void> =>
  runTask(
    context,
    { key: CAST_TASK_KEY, label: "Connecting", mediaId },
    async (controls) => {
      const { caster } = context.services;
      const connection = await caster.connect(target, controls.signal);
      context.cast.getState().session?.connection.disconnect();
      await loadOrDisconnect(context, connection, { mediaId }, controls);
    },
  );

/** Plays another item, or the same one with burned-in subtitles, on the connected TV. */
export const replaceCastMedia = async (
  context: AppContext,
  options: CastOptions,
): Promise<void> => {
  const { session } = context.cast.getState();
  if (!session) throw new UserFacingError("No TV is connected");
  await runTask(
    context,
    { key: CAST_TASK_KEY, label: "Starting", mediaId: options.mediaId },
    (controls) =>
      loadOrDisconnect(context, session.connection, options, controls),
  );
};
