import { FlashList } from "@shopify/flash-list";
import orderBy from "lodash/orderBy";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CLIP_TASK_KEY } from "@/src/actions/clips/createClip";
import { deleteClip } from "@/src/actions/clips/deleteClip";
import type { Clip } from "@/src/data/clip";
import { useAction } from "@/src/hooks/useAction";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useRecords } from "@/src/hooks/useRecords";
import { useTask } from "@/src/hooks/useTask";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";

import ClipPlayerSheet from "./ClipPlayerSheet";
import ClipRow from "./ClipRow";
import Button from "../ui/Button";
import ConfirmSheet from "../ui/ConfirmSheet";
import ScreenLayout from "../ui/ScreenLayout";
import StatusView from "../ui/StatusView";
import TaskProgress from "../ui/TaskProgress";

type Props = ScreenProps<"Clips">;

/** The clips of one media item, or all clips, newest first. */
const ClipListScreen = ({ navigation, route }: Props): ReactNode => {
  // A link without a query has no params.
  const mediaId = route.params?.mediaId;
  const allClips = useRecords("clips");
  const task = useTask(CLIP_TASK_KEY);
  const runDeleteClip = useAction(deleteClip);
  const [clipToPlay, setClipToPlay] = useState<Clip | null>(null);
  const [clipToDelete, setClipToDelete] = useState<Clip | null>(null);
  const clips = orderBy(
    allClips.filter((clip) => !mediaId || clip.mediaId === mediaId),
    "createdAt",
    "desc",
  );
  const showAllButton =
    clips.length < allClips.length ? (
      <Button
        label="Show all clips"
        variant="secondary"
        onPress={() => navigation.setParams({ mediaId: undefined })}
      />
    ) : null;

  return (
    <ScreenLayout title="Clips">
      {clips.length === 0 && !task ? (
        <StatusView
          icon="content-cut"
          title={showAllButton ? "No clips of this item" : "No clips yet"}
          message="Tap a line in the Player, then Make clip."
        >
          {showAllButton}
        </StatusView>
      ) : (
        <FlashList
          data={clips}
          keyExtractor={(clip) => clip.id}
          contentContainerStyle={CONTENT_COLUMN}
          ListHeaderComponent={
            task && (
              <View style={styles.progress}>
                <TaskProgress task={task} />
              </View>
            )
          }
          ListFooterComponent={showAllButton}
          renderItem={({ item: clip }) => (
            <ClipRow
              clip={clip}
              onPlay={() => setClipToPlay(clip)}
              onDelete={() => setClipToDelete(clip)}
            />
          )}
        />
      )}
      {clipToPlay && (
        <ClipPlayerSheet
          clip={clipToPlay}
          onClose={() => setClipToPlay(null)}
        />
      )}
      {clipToDelete && (
        <ConfirmSheet
          title="Delete this clip?"
          message="The recording it was cut from stays, and so do copies you shared."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => runDeleteClip(clipToDelete)}
          onClose={() => setClipToDelete(null)}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  progress: { marginBottom: SPACING.md },
});

export default ClipListScreen;
