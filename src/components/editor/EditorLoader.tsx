import { type ReactNode, useCallback } from "react";

import { loadEditorSource } from "@/src/actions/editor/storedDraft";
import type { MediaItem } from "@/src/data/mediaItem";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { getUserMessage } from "@/src/domain/errors";
import { useAppContext } from "@/src/hooks/useAppContext";
import { useAsyncValue } from "@/src/hooks/useAsyncValue";

import TrackEditor from "./TrackEditor";
import Button from "../ui/Button";
import LoadingView from "../ui/LoadingView";
import ScreenLayout from "../ui/ScreenLayout";
import StatusView from "../ui/StatusView";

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
        <StatusView
          icon="error-outline"
          title="Can't open these subtitles"
          message={getUserMessage(error)}
        >
          <Button label="Retry" onPress={reloadValue} />
        </StatusView>
      )}
    </ScreenLayout>
  );
};

export default EditorLoader;
