import isEqual from "lodash/isEqual";

import type { MediaItem } from "@/src/data/mediaItem";
import { getPlayableUri } from "@/src/domain/media/playableUri";
import type { TransportEvent } from "@/src/domain/playback/machineState";
import type { PlaybackErrorKind } from "@/src/domain/playback/playbackError";
import type {
  MediaInfo,
  Player,
  PlayerEvent,
  PlayerSource,
} from "@/src/services/player";
import { getPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { prepareAudioTrack } from "../media/prepareAudioTrack";
import { showError } from "../toasts";

/** A stream that loads or buffers for this long is reported as unreachable. */
const STREAM_TIMEOUT_MS = 15_000;

type PlayerListeners = {
  onLoaded(info: MediaInfo): void;
  onTransportEvent(event: TransportEvent): void;
  onBufferingChange?(isBuffering: boolean): void;
  onError(kind: PlaybackErrorKind): void;
};

const isStreamUri = (uri: string): boolean => /^https?:/i.test(uri);

/** A player that cannot switch audio tracks plays a copy that starts with the preferred one. */
const prepareUri = async (
  context: AppContext,
  item: MediaItem,
  player: Player,
): Promise<string> => {
  if (player.selectAudioTrack) return getPlayableUri(item);
  const { audioTrackIndex } = getPlayerPrefs(context.database, item.id);
  try {
    return await prepareAudioTrack(context, item, audioTrackIndex);
  } catch (error) {
    showError(context, error);
    return getPlayableUri(item);
  }
};

const resolveSource = async (
  context: AppContext,
  item: MediaItem,
  player: Player,
): Promise<PlayerSource> => {
  const { files } = context.services;
  const uri = await prepareUri(context, item, player);
  if (!isStreamUri(uri) && (await files.getFileSize(uri)) === null)
    throw new Error(`No file exists at uri "${uri}"`);
  return {
    url: await files.resolveUri(uri),
    title: item.title,
    // A missing thumbnail must not prevent playback.
    artworkUrl:
      item.thumbnailUri &&
      (await files.resolveUri(item.thumbnailUri).catch(() => null)),
  };
};

/** Creates a player that loads `item`, and classifies its failures. No listener is called after `release`. */
export const openPlayer = (
  context: AppContext,
  item: MediaItem,
  listeners: PlayerListeners,
): Player => {
  const player = context.services.createPlayer();
  const isStream = isStreamUri(getPlayableUri(item));
  let isReleased = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let mediaInfo: MediaInfo | undefined;
  let isBuffering = false;

  const restartTimeout = (): void => {
    clearTimeout(timeoutId);
    if (!isStream || (mediaInfo && !isBuffering)) return;
    timeoutId = setTimeout(
      () => listeners.onError("unreachable"),
      STREAM_TIMEOUT_MS,
    );
  };

  const handleEvent = (event: PlayerEvent): void => {
    switch (event.type) {
      case "loaded":
        if (isEqual(event.info, mediaInfo)) return;
        mediaInfo = event.info;
        restartTimeout();
        return listeners.onLoaded(event.info);
      case "bufferingChanged":
        if (event.isBuffering === isBuffering) return;
        isBuffering = event.isBuffering;
        restartTimeout();
        return listeners.onBufferingChange?.(isBuffering);
      case "failed":
        return listeners.onError(
          isStream && !event.isDecodeError ? "unreachable" : "unplayable",
        );
      default:
        return listeners.onTransportEvent(event);
    }
  };

  restartTimeout();
  resolveSource(context, item, player).then(
    (source) => {
      if (!isReleased) player.loadSource(source, handleEvent);
    },
    () => {
      if (!isReleased) listeners.onError("missingFile");
    },
  );

  return {
    ...player,
    release() {
      isReleased = true;
      clearTimeout(timeoutId);
      player.release();
    },
  };
};
