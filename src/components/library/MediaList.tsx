import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import { type ReactElement, type ReactNode, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import type { MediaItem } from "@/src/data/mediaItem";
import { describeTrackLanguages } from "@/src/domain/library/describeMediaItem";
import { useRecord, useRecords } from "@/src/hooks/useRecords";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";

import MediaItemMenu from "./MediaItemMenu";
import MediaRow from "./MediaRow";

/** Lets the last row scroll clear of the floating Import button. */
const IMPORT_BUTTON_INSET = 88;
const RENDERED_SCREEN_COUNT = 7;

type Props = {
  items: MediaItem[];
  header: ReactElement;
  emptyState: ReactElement;
};

/** Uses FlatList because FlashList recycles rows, which breaks the keyboard and screen reader order after a sort. */
const MediaList = ({ items, header, emptyState }: Props): ReactNode => {
  const [menuMediaId, setMenuMediaId] = useState<string | null>(null);
  const menuItem = useRecord("mediaItems", menuMediaId);
  const subtitleLabels = mapValues(
    groupBy(useRecords("tracks"), "mediaId"),
    describeTrackLanguages,
  );

  return (
    <>
      <FlatList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <MediaRow
            item={item}
            subtitleLabel={subtitleLabels[item.id]}
            onOpenMenu={setMenuMediaId}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        windowSize={RENDERED_SCREEN_COUNT}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.content}
      />
      {menuItem && (
        <MediaItemMenu item={menuItem} onClose={() => setMenuMediaId(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    paddingTop: SPACING.md,
    paddingBottom: IMPORT_BUTTON_INSET,
  },
});

export default MediaList;
