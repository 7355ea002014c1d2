import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { translateLine } from "@/src/actions/translate/translateLine";
import { describeLanguage } from "@/src/domain/text/languages";
import { getTextDirection } from "@/src/domain/text/textDirection";
import type { LanguagePair } from "@/src/domain/translate/languageMatching";
import { useAppContext } from "@/src/hooks/useAppContext";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import RequestErrorBanner from "../ui/RequestErrorBanner";
import Touchable from "../ui/Touchable";

type Props = {
  text: string;
  languages: LanguagePair;
  onChangeLanguage: () => void;
};

const LineTranslation = ({
  text,
  languages,
  onChangeLanguage,
}: Props): ReactNode => {
  const palette = usePalette();
  const context = useAppContext();
  const {
    data: result,
    error,
    refetch,
  } = useQuery({
    queryKey: ["lineTranslation", languages, text],
    queryFn: ({ signal }) => translateLine(context, text, languages, signal),
    staleTime: Infinity,
  });
  const languageName = describeLanguage(languages.target).name;

  if (error) {
    return (
      <View style={styles.container}>
        <RequestErrorBanner
          error={error}
          offlineMessage="Translation needs a connection"
          onRetry={() => refetch()}
        />
      </View>
    );
  }

  return (
    <View
      style={[
        styles.container,
        styles.panel,
        { backgroundColor: palette.brandMuted },
      ]}
    >
      <AppText
        selectable
        aria-live="polite"
        variant="title"
        color={result === undefined ? "textSecondary" : "textPrimary"}
        style={[styles.result, styles[getTextDirection(result ?? "")]]}
      >
        {result ?? "Translating…"}
      </AppText>
      <Touchable
        aria-label={`Change language, ${languageName}`}
        onPress={onChangeLanguage}
        style={styles.languageButton}
      >
        <AppText variant="secondary" color="brand">
          {languageName}
        </AppText>
        <AppIcon name="expand-more" size={18} color="brand" />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  panel: { padding: SPACING.md, paddingBottom: 0, borderRadius: RADII.card },
  result: { fontWeight: "400" },
  ltr: { writingDirection: "ltr", textAlign: "left" },
  rtl: { writingDirection: "rtl", textAlign: "right" },
  languageButton: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACING.xs,
  },
});

export default LineTranslation;
