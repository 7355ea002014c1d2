import debounce from "lodash/debounce";

import type { CastPresentation } from "@/src/domain/cast/castPresentation";
import { type CastStatus, getViewStatus } from "@/src/domain/cast/castStatus";
import type { CastCommand } from "@/src/services/caster";

import { listenToRemoteKeys } from "./listenToRemoteKeys";
import { openTvPlayer, type TvPlayer } from "./openTvPlayer";
import { createTvStore } from "./tvStore";
import type { MediaLoader } from "../media/mediaLoader";
import { showPlayerScreen } from "../view/showPlayerScreen";

const INFO_DURATION_MS = 3500;

type PlaybackRequest = {
  title: string;
  hasVideo: boolean;
  startMs: number;
  presentation: CastPresentation;
  /** Each is used when the one before it has failed to load. */
  loaders: MediaLoader[];
  onStatus(status: CastStatus): void;
  onFailure(): void;
  onStop(): void;
};

export type TvPlayback = {
  executeCommand(command: CastCommand): void;
  setPresentation(presentation: CastPresentation): void;
  reportStatus(): void;
  close(): void;
};

/** Plays one media item full screen. */
export const startPlayback = (request: PlaybackRequest): TvPlayback => {
  const { loaders, startMs, onStop } = request;
  const store = createTvStore(request);

  const openPlayer = (loaderIndex: number): TvPlayer =>
    openTvPlayer({
      store,
      startMs,
      loadMedia: loaders[loaderIndex],
      onFailure() {
        const isLastLoader = loaderIndex === loaders.length - 1;
        if (isLastLoader || store.getState().mediaInfo)
          return request.onFailure();
        player.close();
        player = openPlayer(loaderIndex + 1);
      },
    });
  let player = openPlayer(0);

  const reportStatus = (): void => {
    const { view, mediaInfo, isBuffering, isAutoplayBlocked, isSilent } =
      store.getState();
    if (!mediaInfo) return;
    request.onStatus({
      ...getViewStatus(view),
      durationMs: mediaInfo.durationMs,
      isSeekable: mediaInfo.isSeekable,
      isBuffering,
      isAutoplayBlocked,
      isSilent,
    });
  };

  const hideInfoLater = debounce(
    () => store.setState({ isInfoRequested: false }),
    INFO_DURATION_MS,
  );
  const showInfo = (): void => {
    store.setState({ isInfoRequested: true });
    hideInfoLater();
  };

  const executeCommand = (command: CastCommand): void => {
    if (!store.getState().mediaInfo) return;
    switch (command.type) {
      case "seek":
        player.driver.seekTo(command.positionMs);
        return showInfo();
      case "step":
        if (store.getState().presentation.settings.canStepLines)
          player.driver.stepLine(command.step);
        return;
      default:
        return player.driver[command.type]();
    }
  };

  showInfo();
  const cleanups = [
    store.subscribe(reportStatus),
    showPlayerScreen(store),
    listenToRemoteKeys({ store, executeCommand, showInfo, onStop }),
  ];

  return {
    executeCommand,
    reportStatus,
    setPresentation(presentation) {
      store.setState({ presentation });
      player.applyPresentation();
    },
    close() {
      cleanups.forEach((cleanUp) => cleanUp());
      player.close();
    },
  };
};
