import type { PlayerSource } from "@/src/services/player";

const DEFAULT_SEEK_OFFSET_SECONDS = 10;

/** Connects `element` to the system's media controls until the returned function is called. */
export const showMediaSession = (
  element: HTMLMediaElement,
  { title, artworkUrl }: PlayerSource,
): (() => void) => {
  const { mediaSession } = navigator;
  // The browser's default handlers play and pause the element.
  const handlers: [MediaSessionAction, MediaSessionActionHandler][] = [
    [
      "seekto",
      ({ seekTime = element.currentTime }) => {
        element.currentTime = seekTime;
      },
    ],
    [
      "seekbackward",
      ({ seekOffset = DEFAULT_SEEK_OFFSET_SECONDS }) => {
        element.currentTime -= seekOffset;
      },
    ],
    [
      "seekforward",
      ({ seekOffset = DEFAULT_SEEK_OFFSET_SECONDS }) => {
        element.currentTime += seekOffset;
      },
    ],
  ];

  mediaSession.metadata = new MediaMetadata({
    title,
    artwork: artworkUrl ? [{ src: artworkUrl }] : [],
  });
  for (const [action, handler] of handlers)
    mediaSession.setActionHandler(action, handler);

  return () => {
    mediaSession.metadata = null;
    for (const [action] of handlers)
      mediaSession.setActionHandler(action, null);
  };
};
