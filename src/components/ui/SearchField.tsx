import debounce from "lodash/debounce";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/src/theme/metrics";
import { TYPOGRAPHY } from "@/src/theme/typography";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon from "./AppIcon";
import IconButton from "./IconButton";

const DEBOUNCE_MS = 150;

type Props = {
  /** The accessible name and the placeholder. */
  label: string;
  initialQuery?: string;
  /** Called once typing pauses. */
  onSearch: (query: string) => void;
};

const SearchField = ({
  label,
  initialQuery = "",
  onSearch,
}: Props): ReactNode => {
  const palette = usePalette();
  const [query, setQuery] = useState(initialQuery);
  const [isFocused, setIsFocused] = useState(false);
  const [runDebounced] = useState(() =>
    debounce((callback: () => void) => callback(), DEBOUNCE_MS),
  );
  useEffect(() => runDebounced.cancel, [runDebounced]);

  const changeQuery = (newQuery: string): void => {
    setQuery(newQuery);
    runDebounced(() => onSearch(newQuery));
  };

  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: palette.surfaceMuted,
          borderColor: isFocused ? palette.brand : palette.surfaceMuted,
        },
      ]}
    >
      <AppIcon name="search" size={22} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={changeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: palette.textPrimary }]}
      />
      {query !== "" && (
        <IconButton
          icon="close"
          label="Clear search"
          size={20}
          onPress={() => changeQuery("")}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});

export default SearchField;
