import { FlashList } from "@shopify/flash-list";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import type { MediaItem } from "@/src/data/mediaItem";
import { describeTrackLanguages } from "@/src/domain/library/describeMediaItem";
import { useRecord, useRecords } from "@/src/hooks/useRecords";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";

import MediaItemMenu from "./MediaItemMenu";
import MediaRow from "./MediaRow";

/** Lets the last row scroll clear of the floating Import button. */
const IMPORT_BUTTON_INSET = 88;

type Props = {
  items: MediaItem[];
  header: ReactElement;
  emptyState: ReactElement;
};

const MediaList = ({ items, header, emptyState }: Props): ReactNode => {
  const [menuMediaId, setMenuMediaId] = useState<string | null>(null);
  const menuItem = useRecord("mediaItems", menuMediaId);
  const subtitleLabels = mapValues(
    groupBy(useRecords("tracks"), "mediaId"),
    describeTrackLanguages,
  );

  return (
    <>
      <FlashList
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
        // Anchoring would scroll after a sort and hide newly imported rows above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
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
