import { FlashList } from "@shopify/flash-list";
import formatDuration from "format-duration";
import type { ReactNode } from "react";

import type { Chapter } from "@/src/data/chapter";

import BottomSheet from "../ui/BottomSheet";
import RadioRow from "../ui/RadioRow";

type Props = {
  chapters: readonly Chapter[];
  currentIndex: number;
  onSeek: (positionMs: number) => void;
  onClose: () => void;
};

const ChapterSheet = ({
  chapters,
  currentIndex,
  onSeek,
  onClose,
}: Props): ReactNode => (
  <BottomSheet title="Chapters" layout="list" onClose={onClose}>
    <FlashList
      data={chapters}
      keyExtractor={(chapter) => String(chapter.startMs)}
      initialScrollIndex={Math.max(0, currentIndex - 1)}
      renderItem={({ item: { title, startMs }, index }) => (
        <RadioRow
          title={title}
          detail={formatDuration(startMs)}
          isSelected={index === currentIndex}
          onPress={() => {
            onSeek(startMs);
            onClose();
          }}
        />
      )}
    />
  </BottomSheet>
);

export default ChapterSheet;
