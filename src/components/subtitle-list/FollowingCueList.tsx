import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Cue } from "@/src/data/cue";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";

import ManualScrollDetector from "./ManualScrollDetector";

/** The followed row's position in the viewport: 0 is the top and 1 the bottom. */
const FOLLOWED_ROW_POSITION = 0.3;

type Props = {
  cues: readonly Cue[];
  /** The index of the row to keep in view, or null to leave the scroll position alone. */
  followedIndex: number | null;
  renderCue: (cue: Cue) => ReactElement;
  onManualScroll: () => void;
};

const FollowingCueList = ({
  cues,
  followedIndex,
  renderCue,
  onManualScroll,
}: Props): ReactNode => {
  const listRef = useRef<FlashListRef<Cue>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [listSize, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || followedIndex === null) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const isNearViewport =
      followedIndex >= startIndex - 1 && followedIndex <= endIndex + 1;
    const rowHeight = list.getLayout(followedIndex)?.height ?? 0;
    void list.scrollToIndex({
      index: followedIndex,
      viewPosition: rowHeight > listSize.height ? 0 : FOLLOWED_ROW_POSITION,
      animated: isNearViewport && !isMotionReduced,
    });
  }, [followedIndex, isLoaded, isMotionReduced, listSize]);

  return (
    <ManualScrollDetector onManualScroll={onManualScroll}>
      <FlashList
        ref={listRef}
        testID="subtitle-list"
        data={cues}
        keyExtractor={(cue) => cue.id}
        renderItem={({ item }) => renderCue(item)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={handleLayout}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={onManualScroll}
      />
    </ManualScrollDetector>
  );
};

const styles = StyleSheet.create({
  // The padding lets the last row scroll clear of the floating "Current line" button.
  content: { paddingBottom: 72 },
});

export default FollowingCueList;
