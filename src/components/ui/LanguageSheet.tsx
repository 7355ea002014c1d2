import { FlashList } from "@shopify/flash-list";
import sortBy from "lodash/sortBy";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { describeLanguage, type Language } from "@/src/domain/text/languages";
import { normalizeSearchText } from "@/src/domain/text/searchText";
import { SPACING } from "@/src/theme/metrics";

import AppText from "./AppText";
import BottomSheet from "./BottomSheet";
import RadioRow from "./RadioRow";
import SearchField from "./SearchField";

type Props = {
  title: string;
  tags: readonly string[];
  /** An entry above the alphabetical list, such as automatic detection. */
  firstOption?: Language;
  selectedTag: string | null;
  onSelect: (tag: string) => void;
  onClose: () => void;
};

/** A searchable list of languages under their own names. Selecting calls `onSelect` and then `onClose`. */
const LanguageSheet = ({
  title,
  tags,
  firstOption,
  selectedTag,
  onSelect,
  onClose,
}: Props): ReactNode => {
  const [query, setQuery] = useState("");
  const sortedLanguages = sortBy(tags.map(describeLanguage), "name");
  const matchingLanguages = (
    firstOption ? [firstOption, ...sortedLanguages] : sortedLanguages
  ).filter(({ name, nativeName }) =>
    normalizeSearchText(`${name} ${nativeName}`).includes(
      normalizeSearchText(query),
    ),
  );

  const selectLanguage = (tag: string): void => {
    onSelect(tag);
    onClose();
  };

  return (
    <BottomSheet title={title} layout="list" onClose={onClose}>
      <View style={styles.padded}>
        <SearchField label="Search languages" onSearch={setQuery} />
      </View>
      <FlashList
        key={query}
        data={matchingLanguages}
        keyExtractor={(language) => language.tag}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <RadioRow
            title={item.name}
            detail={item.nativeName}
            isSelected={item.tag === selectedTag}
            onPress={() => selectLanguage(item.tag)}
          />
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.padded}>
            No language matches your search.
          </AppText>
        }
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

export default LanguageSheet;
