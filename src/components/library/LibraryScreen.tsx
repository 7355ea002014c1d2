import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMediaImport } from "@/src/hooks/library/useMediaImport";
import { useRecord, useRecords } from "@/src/hooks/useRecords";
import { CONTENT_COLUMN, RADII, TOAST_SHADOW } from "@/src/theme/metrics";

import ImportStatus from "./ImportStatus";
import LibraryContent from "./LibraryContent";
import Button from "../ui/Button";
import StatusView from "../ui/StatusView";

const LibraryScreen = (): ReactNode => {
  const localItems = useRecords("mediaItems").filter(
    (item) => item.source === "local",
  );
  const [selectedFolderId, setSelectedFolderId] = useState<string | null>(null);
  // Deleting the selected folder clears the filter.
  const folderId = useRecord("folders", selectedFolderId)?.id ?? null;
  const mediaImport = useMediaImport(folderId);
  const isImporting = mediaImport.task !== undefined;

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {localItems.length === 0 ? (
          <StatusView
            icon="video-library"
            title="No media yet"
            message="Add films, series, podcasts or audiobooks together with their subtitle files."
          >
            <Button
              label="Import"
              icon="add"
              disabled={isImporting}
              onPress={mediaImport.startImport}
            />
          </StatusView>
        ) : (
          <>
            <LibraryContent
              items={localItems}
              folderId={folderId}
              onSelectFolder={setSelectedFolderId}
            />
            {!isImporting && (
              <View style={styles.floatingArea}>
                <Button
                  label="Import"
                  icon="add"
                  onPress={mediaImport.startImport}
                  style={styles.floatingButton}
                />
              </View>
            )}
          </>
        )}
      </View>
      <ImportStatus mediaImport={mediaImport} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingArea: {
    ...CONTENT_COLUMN,
    position: "absolute",
    bottom: 0,
    alignItems: "flex-end",
    pointerEvents: "box-none",
  },
  floatingButton: {
    minHeight: 56,
    borderRadius: RADII.sheet,
    boxShadow: TOAST_SHADOW,
  },
});

export default LibraryScreen;
