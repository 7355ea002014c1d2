import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { CAST_TASK_KEY } from "@/src/actions/cast/startCasting";
import { useCastItemRoute } from "@/src/hooks/cast/useCastItemRoute";
import { useLineSelection } from "@/src/hooks/player/useLineSelection";
import { useSelectedTracks } from "@/src/hooks/useSelectedTracks";
import { useTask } from "@/src/hooks/useTask";
import type { CastSession } from "@/src/storage/castStore";
import { usePalette } from "@/src/theme/usePalette";

import RemotePanel from "./RemotePanel";
import LineSheet from "../../line-sheet/LineSheet";
import EmptyListView from "../../player/list/EmptyListView";
import PlaybackList from "../../player/list/PlaybackList";
import ScreenLayout from "../../ui/ScreenLayout";
import ScrollContent from "../../ui/ScrollContent";
import TaskProgress from "../../ui/TaskProgress";

type Props = { session: CastSession; title: string };

/** What the Player screen shows while its item plays on a TV. */
const RemoteView = ({ session, title }: Props): ReactNode => {
  const { mediaId } = session;
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const task = useTask(CAST_TASK_KEY);
  const tracks = useSelectedTracks(mediaId);
  const { selection, openLine } = useLineSelection(session, mediaId, tracks);
  useCastItemRoute();

  if (task) {
    return (
      <ScreenLayout title={title}>
        <ScrollContent>
          <TaskProgress task={task} />
        </ScrollContent>
      </ScreenLayout>
    );
  }

  const isLandscape = width > height;
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      {isFocused && <StatusBar style="light" />}
      <RemotePanel
        session={session}
        title={title}
        hasLines={tracks.a !== null}
        isLandscape={isLandscape}
      />
      <SafeAreaView
        edges={isLandscape ? ["top", "right", "bottom"] : ["bottom"]}
        style={[styles.fill, { backgroundColor: palette.surface }]}
      >
        {tracks.a ? (
          <PlaybackList
            session={session}
            mediaId={mediaId}
            track={tracks.a}
            pairedTrack={tracks.b}
            onOpenLine={openLine}
          />
        ) : (
          <EmptyListView mediaId={mediaId} />
        )}
      </SafeAreaView>
      {selection && <LineSheet {...selection} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
});

export default RemoteView;
