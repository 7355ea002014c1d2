import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import type { Chapter } from "@/src/data/chapter";
import { findChapterIndex } from "@/src/domain/media/chapters";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";

import ChapterSheet from "./ChapterSheet";
import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

type Props = {
  session: Pick<PlaybackSession, "store" | "seekTo">;
  mediaTitle: string;
  /** Must not be empty. */
  chapters: readonly Chapter[];
};

/** The media's title over the current chapter's. It opens the list of chapters. */
const ChapterButton = ({ session, mediaTitle, chapters }: Props): ReactNode => {
  const currentIndex = usePlaybackState(session, ({ positionMs }) =>
    findChapterIndex(chapters, positionMs),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chapterTitle = chapters[currentIndex].title;
  return (
    <>
      <Touchable
        aria-label={`Chapters: ${mediaTitle}, ${chapterTitle}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {mediaTitle}
        </AppText>
        <View style={styles.chapterRow}>
          <AppText
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.chapterTitle}
          >
            {chapterTitle}
          </AppText>
          <AppIcon name="expand-more" size={20} />
        </View>
      </Touchable>
      {isSheetOpen && (
        <ChapterSheet
          chapters={chapters}
          currentIndex={currentIndex}
          onSeek={session.seekTo}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { justifyContent: "center" },
  chapterRow: { flexDirection: "row", alignItems: "center" },
  chapterTitle: { flexShrink: 1 },
});

export default ChapterButton;
