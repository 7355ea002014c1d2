import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import {
  createPlaybackSession,
  type PlaybackSession,
} from "@/src/actions/playback/createPlaybackSession";
import { keepAwakeWhilePlaying } from "@/src/actions/playback/keepAwakeWhilePlaying";
import { getPlayableUri } from "@/src/domain/media/playableUri";

import { useAppContext } from "../useAppContext";
import { useAppHiddenListener } from "./useAppHiddenListener";
import { usePlaybackConfig } from "./usePlaybackConfig";

/** Plays `mediaId` for as long as the calling screen is mounted. Read its state with `usePlaybackState`. */
export const usePlaybackSession = (mediaId: string): PlaybackSession => {
  const context = useAppContext();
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

  useEffect(() => session.setConfig(config), [session, config]);
  useEffect(() => session.setFocused(isFocused), [session, isFocused]);

  // `playableUri` changes after a conversion, and when a moved file has been located.
  useEffect(() => {
    session.openMedia();
    return session.closeMedia;
  }, [session, playableUri]);

  useAppHiddenListener(session.handleAppHidden);

  useEffect(
    () => keepAwakeWhilePlaying(context, session.store),
    [context, session],
  );

  return session;
};
