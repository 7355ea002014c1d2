import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import {
  createPlaybackSession,
  type PlaybackSession,
} from "@/src/actions/playback/createPlaybackSession";
import { getPlayableUri } from "@/src/domain/media/playableUri";

import { useAppContext } from "../useAppContext";
import { useAppHiddenListener } from "./useAppHiddenListener";
import { usePlaybackConfig } from "./usePlaybackConfig";
import { usePlaybackState } from "./usePlaybackState";

/** Plays `mediaId` for as long as the calling screen is mounted. Read its state with `usePlaybackState`. */
export const usePlaybackSession = (mediaId: string): PlaybackSession => {
  const context = useAppContext();
  const { display } = context.services;
  const session = useMemo(
    () => createPlaybackSession(context, mediaId),
    [context, mediaId],
  );
  const config = usePlaybackConfig(mediaId);
  const isFocused = useIsFocused();
  const playableUri = useStore(context.database.records, ({ mediaItems }) => {
    const item = mediaItems.get(mediaId);
    return item && getPlayableUri(item);
  });
  const isPlaying = usePlaybackState(session, (state) => state.isPlaying);

  useEffect(() => session.setConfig(config), [session, config]);
  useEffect(() => session.setFocused(isFocused), [session, isFocused]);

  // `playableUri` changes after a conversion, and when a moved file has been located.
  useEffect(() => {
    session.openMedia();
    return session.closeMedia;
  }, [session, playableUri]);

  useAppHiddenListener(session.handleAppHidden);

  useEffect(() => {
    if (isPlaying) return display.keepScreenAwake();
  }, [display, isPlaying]);

  return session;
};
