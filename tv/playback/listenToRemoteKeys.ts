import debounce from "lodash/debounce";

import { getTvAction, type TvAction } from "@/src/domain/cast/tvKeys";
import type { CastCommand } from "@/src/services/caster";

import { getLineStepAvailability, type TvStore } from "./tvStore";

const NOTICE_DURATION_MS = 4000;
const STOP_NOTICE = "Press Back again to stop casting";

type RemoteTarget = {
  store: TvStore;
  executeCommand(command: CastCommand): void;
  showInfo(): void;
  onStop(): void;
};

/** Handles the TV's own remote control until the returned function is called. */
export const listenToRemoteKeys = ({
  store,
  executeCommand,
  showInfo,
  onStop,
}: RemoteTarget): (() => void) => {
  const hideNoticeLater = debounce(
    () => store.setState({ notice: "" }),
    NOTICE_DURATION_MS,
  );
  const showNotice = (notice: string): void => {
    store.setState({ notice });
    hideNoticeLater();
  };

  const performAction = (action: TvAction): void => {
    const { view, notice } = store.getState();
    switch (action.type) {
      case "play":
      case "pause":
        return executeCommand({ type: action.type });
      case "togglePlayback":
        return executeCommand({ type: view.isPlaying ? "pause" : "play" });
      case "step":
        return executeCommand(action);
      case "seekBy":
        return executeCommand({
          type: "seek",
          positionMs: view.positionMs + action.deltaMs,
        });
      case "showInfo":
        store.setState({ revealedCue: view.currentCue });
        return showInfo();
      case "showNotice":
        return showNotice(action.message);
      case "requestStop":
        return notice === STOP_NOTICE ? onStop() : showNotice(STOP_NOTICE);
      case "stop":
        return onStop();
    }
  };

  const handleKeyDown = (event: KeyboardEvent): void => {
    const action = getTvAction(
      event,
      getLineStepAvailability(store.getState()),
    );
    if (!action) return;
    event.preventDefault();
    const isRepeatable = action.type === "seekBy" || action.type === "step";
    if (!event.repeat || isRepeatable) performAction(action);
  };

  // Many TV browsers move a pointer with the remote, and report OK as a click.
  const handleClick = (): void => performAction({ type: "togglePlayback" });

  document.addEventListener("keydown", handleKeyDown);
  document.addEventListener("click", handleClick);
  return () => {
    document.removeEventListener("keydown", handleKeyDown);
    document.removeEventListener("click", handleClick);
  };
};
