import { type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { locateMediaFile } from "@/src/actions/library/locateMediaFile";
import {
  getMediaFileStatus,
  getRestoreTaskKey,
  restoreConvertedCopy,
} from "@/src/actions/library/mediaFileStatus";
import type { MediaItem } from "@/src/data/mediaItem";
import { useAction } from "@/src/hooks/useAction";
import { useAppContext } from "@/src/hooks/useAppContext";
import { useAsyncValue } from "@/src/hooks/useAsyncValue";
import { useTask } from "@/src/hooks/useTask";
import { MEDIA_COLORS } from "@/src/theme/colors";

import Button from "../ui/Button";
import ErrorView from "../ui/ErrorView";
import ScreenLayout from "../ui/ScreenLayout";
import ScrollContent from "../ui/ScrollContent";
import StatusView from "../ui/StatusView";
import TaskProgress from "../ui/TaskProgress";

type Props = { item: MediaItem; children: ReactNode };

/** Renders `children` once the file of `item` is playable, and until then the way to make it so. */
const MediaFileGate = ({ item, children }: Props): ReactNode => {
  const context = useAppContext();
  const { source, uri, convertedUri } = item;
  const task = useTask(getRestoreTaskKey(item.id));
  const locateFile = useAction(locateMediaFile);
  const restoreCopy = useAction(restoreConvertedCopy);
  const isCheckNeeded = source === "local" && !task;
  const {
    value: status,
    error,
    reloadValue,
  } = useAsyncValue(
    useCallback(
      async () =>
        isCheckNeeded
          ? getMediaFileStatus(context, { uri, convertedUri })
          : undefined,
      [context, isCheckNeeded, uri, convertedUri],
    ),
  );

  if (source !== "local" || status === "playable") return children;
  if (!status && !error && !task) return <View style={styles.backdrop} />;
  return (
    <ScreenLayout title={item.title}>
      {task && (
        <ScrollContent>
          <TaskProgress task={task} />
        </ScrollContent>
      )}
      {status === "missing" && (
        <StatusView
          icon="search-off"
          title="Can't find this file"
          message="It was moved, renamed or deleted. Its subtitles and your position are kept."
        >
          <Button
            label="Locate file"
            icon="folder-open"
            onPress={() => locateFile(item.id)}
          />
        </StatusView>
      )}
      {status === "needsConversion" && (
        <StatusView
          icon="autorenew"
          title="This file needs converting"
          message="This device can't play the original, and its converted copy was deleted to free space."
        >
          <Button label="Convert and open" onPress={() => restoreCopy(item)} />
        </StatusView>
      )}
      {error !== undefined && (
        <ErrorView
          title="Can't open this file"
          error={error}
          onRetry={reloadValue}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: MEDIA_COLORS.videoBackdrop },
});

export default MediaFileGate;
