import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo } from "react";

import {
  createRangePreview,
  type RangePreview,
} from "@/src/actions/playback/createRangePreview";

import { useAppContext } from "../useAppContext";
import { useAppHiddenListener } from "./useAppHiddenListener";

/** Plays ranges of `mediaId` on a screen other than the Player. VideoSurface and `usePlaybackState` accept the result. */
export const useRangePreview = (
  mediaId: string,
  clipUri?: string,
): RangePreview => {
  const context = useAppContext();
  const preview = useMemo(
    () => createRangePreview(context, mediaId, clipUri),
    [context, mediaId, clipUri],
  );
  const isFocused = useIsFocused();

  useEffect(() => preview.closeMedia, [preview]);
  useEffect(() => {
    if (!isFocused) preview.pause();
  }, [preview, isFocused]);
  useAppHiddenListener(preview.pause);

  return preview;
};
