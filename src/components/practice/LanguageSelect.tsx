import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { describeLanguage, type Language } from "@/src/domain/text/languages";
import { SPACING } from "@/src/theme/metrics";

import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import LanguageSheet from "../ui/LanguageSheet";
import Touchable from "../ui/Touchable";

type Props = {
  label: string;
  tags: string[];
  firstOption?: Language;
  selectedTag: string;
  onSelect: (tag: string) => void;
};

const LanguageSelect = ({ label, ...sheetProps }: Props): ReactNode => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { firstOption, selectedTag } = sheetProps;
  const { name } =
    selectedTag === firstOption?.tag
      ? firstOption
      : describeLanguage(selectedTag);

  return (
    <>
      <Touchable
        aria-label={`${label}: ${name}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <View style={styles.value}>
          <AppText variant="label">{name}</AppText>
          <AppIcon name="expand-more" size={20} color="textSecondary" />
        </View>
      </Touchable>
      {isSheetOpen && (
        <LanguageSheet
          title={label}
          onClose={() => setIsSheetOpen(false)}
          {...sheetProps}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { justifyContent: "center", paddingRight: SPACING.xl },
  value: { flexDirection: "row", alignItems: "center", gap: 2 },
});

export default LanguageSelect;
