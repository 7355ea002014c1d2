import { useEffect, useState } from "react";

import { playSavedAudio } from "@/src/actions/saved/playSavedAudio";
import { showError } from "@/src/actions/toasts";

import { useAppContext } from "../useAppContext";
import { useAppNavigation } from "../useAppNavigation";

type SavedAudio = {
  playingUri: string | null;
  /** Replaces the audio that is playing. */
  playAudio(uri: string, speed?: number): void;
  /** Stops `uri` when it is playing, and otherwise plays it. */
  toggleAudio(uri: string): void;
};

/** Plays one extract at a time, beginning with `initialUri`, until the screen loses focus. */
export const useSavedAudio = (initialUri: string | null = null): SavedAudio => {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const [request, setRequest] = useState(
    initialUri ? { uri: initialUri, speed: 1 } : null,
  );

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    const { signal } = controller;
    void playSavedAudio(context, request.uri, { speed: request.speed, signal })
      .catch((error: unknown) => showError(context, error))
      .then(() => {
        if (!signal.aborted) setRequest(null);
      });
    return () => controller.abort();
  }, [context, request]);

  useEffect(
    () => navigation.addListener("blur", () => setRequest(null)),
    [navigation],
  );

  return {
    playingUri: request?.uri ?? null,
    playAudio: (uri, speed = 1) => setRequest({ uri, speed }),
    toggleAudio: (uri) =>
      setRequest(request?.uri === uri ? null : { uri, speed: 1 }),
  };
};
