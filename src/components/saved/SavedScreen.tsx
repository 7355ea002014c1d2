import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { SavedLine } from "@/src/data/savedLine";
import { searchSavedLines } from "@/src/domain/saved/searchSavedLines";
import { useNowMs } from "@/src/hooks/saved/useNowMs";
import { useSavedAudio } from "@/src/hooks/saved/useSavedAudio";
import { useRecords } from "@/src/hooks/useRecords";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";

import AnkiExportSheet from "./AnkiExportSheet";
import DeleteLineSheet from "./DeleteLineSheet";
import DueSummary from "./DueSummary";
import NoSavedLines from "./NoSavedLines";
import OpenInPlayerButton from "./OpenInPlayerButton";
import SavedLineCard from "./SavedLineCard";
import SavedLineDetails from "./SavedLineDetails";
import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";
import ScreenLayout from "../ui/ScreenLayout";
import SearchField from "../ui/SearchField";
import UnmountWhenHidden from "../ui/UnmountWhenHidden";

type Sheet =
  { name: "export" } | { name: "details" | "delete"; line: SavedLine };

const SavedScreen = (): ReactNode => {
  const lines = useRecords("savedLines");
  const [query, setQuery] = useState("");
  const matchingLines = searchSavedLines(lines, query);
  const nowMs = useNowMs();
  const { playingUri, toggleAudio } = useSavedAudio();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <ScreenLayout title="Saved">
      {lines.length === 0 ? (
        <NoSavedLines />
      ) : (
        <UnmountWhenHidden>
          <FlashList
            data={matchingLines}
            keyExtractor={(line) => line.id}
            contentContainerStyle={CONTENT_COLUMN}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <View style={styles.header}>
                <DueSummary
                  lines={lines}
                  nowMs={nowMs}
                  canExport={matchingLines.length > 0}
                  onExport={() => setSheet({ name: "export" })}
                />
                <SearchField
                  label="Search saved lines"
                  initialQuery={query}
                  onSearch={setQuery}
                />
              </View>
            }
            ListEmptyComponent={
              <AppText color="textSecondary" style={styles.noMatches}>
                No saved lines match. Try another word.
              </AppText>
            }
            renderItem={({ item: line }) => (
              <SavedLineCard
                line={line}
                nowMs={nowMs}
                playingUri={playingUri}
                onToggleAudio={toggleAudio}
                onOpen={() => setSheet({ name: "details", line })}
                onDelete={() => setSheet({ name: "delete", line })}
              />
            )}
          />
        </UnmountWhenHidden>
      )}
      {sheet?.name === "export" && (
        <AnkiExportSheet
          lines={matchingLines}
          isFiltered={matchingLines.length < lines.length}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === "details" && (
        <BottomSheet title="Saved line" layout="form" onClose={closeSheet}>
          <SavedLineDetails line={sheet.line} />
          <OpenInPlayerButton line={sheet.line} onOpened={closeSheet} />
        </BottomSheet>
      )}
      {sheet?.name === "delete" && (
        <DeleteLineSheet lineId={sheet.line.id} onClose={closeSheet} />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, marginBottom: SPACING.md },
  noMatches: { padding: SPACING.xl, textAlign: "center" },
});

export default SavedScreen;
