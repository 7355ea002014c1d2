import { type ReactNode, useCallback } from "react";

import { loadEditorSource } from "@/src/actions/editor/storedDraft";
import type { MediaItem } from "@/src/data/mediaItem";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { useAppContext } from "@/src/hooks/useAppContext";
import { useAsyncValue } from "@/src/hooks/useAsyncValue";

import TrackEditor from "./TrackEditor";
import ErrorView from "../ui/ErrorView";
import LoadingView from "../ui/LoadingView";
import ScreenLayout from "../ui/ScreenLayout";

type Props = { item: MediaItem; track: SubtitleTrack };

const EditorLoader = ({ item, track }: Props): ReactNode => {
  const context = useAppContext();
  const {
    value: source,
    error,
    reloadValue,
  } = useAsyncValue(
    useCallback(() => loadEditorSource(context, track.id), [context, track.id]),
  );

  if (source) return <TrackEditor item={item} track={track} source={source} />;
  return (
    <ScreenLayout title="Editor">
      {error === undefined ? (
        <LoadingView label="Loading subtitles" />
      ) : (
        <ErrorView
          title="Can't open these subtitles"
          error={error}
          onRetry={reloadValue}
        />
      )}
    </ScreenLayout>
  );
};

export default EditorLoader;
