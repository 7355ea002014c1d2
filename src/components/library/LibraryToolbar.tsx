import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useFolders } from "@/src/hooks/library/useFolders";
import { SPACING } from "@/src/theme/metrics";

import FoldersSheet from "./FoldersSheet";
import SortSheet from "./SortSheet";
import Chip from "../ui/Chip";
import IconButton from "../ui/IconButton";
import SearchField from "../ui/SearchField";

type Props = {
  folderId: string | null;
  onSelectFolder: (folderId: string | null) => void;
  onSearch: (searchText: string) => void;
};

const LibraryToolbar = ({
  folderId,
  onSelectFolder,
  onSearch,
}: Props): ReactNode => {
  const folders = useFolders();
  const [openSheet, setOpenSheet] = useState<"sort" | "folders" | null>(null);
  return (
    <View style={styles.toolbar}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField label="Search library" onSearch={onSearch} />
        </View>
        <IconButton
          icon="sort"
          label="Sort"
          onPress={() => setOpenSheet("sort")}
        />
        <IconButton
          icon="folder-open"
          label="Folders"
          onPress={() => setOpenSheet("folders")}
        />
      </View>
      {folders.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Folder filter"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          {[{ id: null, name: "All" }, ...folders].map(({ id, name }) => (
            <Chip
              key={String(id)}
              label={name}
              isSelected={id === folderId}
              onPress={() => onSelectFolder(id)}
            />
          ))}
        </ScrollView>
      )}
      {openSheet === "sort" && <SortSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === "folders" && (
        <FoldersSheet onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.md, marginBottom: SPACING.md },
  searchRow: { flexDirection: "row", alignItems: "center" },
  searchField: { flex: 1, marginRight: SPACING.sm },
  chipScroller: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

export default LibraryToolbar;
