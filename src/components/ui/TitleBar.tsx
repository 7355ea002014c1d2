import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";

import AppText from "./AppText";
import IconButton from "./IconButton";

const MAX_SHORT_TITLE_LENGTH = 18;

type Props = {
  title: string;
  /** Replaces the heading. */
  titleControl?: ReactNode;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The buttons after the title. */
  children?: ReactNode;
};

const TitleBar = ({
  title,
  titleControl,
  isModal,
  style,
  children,
}: Props): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <View style={[styles.bar, style]}>
      <IconButton
        icon={isModal ? "close" : "arrow-back"}
        label={isModal ? "Close" : "Back"}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {titleControl ?? (
          <AppText
            role="heading"
            variant={title.length > MAX_SHORT_TITLE_LENGTH ? "label" : "title"}
            // An episode number is usually at the end of its title, which one line would truncate.
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1, marginHorizontal: SPACING.xs },
});

export default TitleBar;
