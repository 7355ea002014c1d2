import prettyBytes from "pretty-bytes";
import type { ReactNode } from "react";
import { Linking, StyleSheet, View } from "react-native";

import {
  MAX_ARCHIVE_BYTES,
  MAX_TERM_COUNT,
} from "@/src/domain/dictionary/limits";
import { useAction } from "@/src/hooks/useAction";
import { SPACING } from "@/src/theme/metrics";

import AppIcon, { type GlyphName } from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";

const DICTIONARY_LIST_URL = "https://yomitan.wiki/dictionaries/";

const STEPS: { icon: GlyphName; text: string }[] = [
  {
    icon: "download",
    text: "Download a free dictionary in Yomitan format: Wiktionary for most languages, JMdict for Japanese or CC-CEDICT for Chinese.",
  },
  {
    icon: "folder-zip",
    text: "Import its .zip file here, without unpacking it.",
  },
  { icon: "touch-app", text: "Tap a subtitle line, then any word in it." },
];

type Props = { title: string };

const DictionaryGuide = ({ title }: Props): ReactNode => {
  const openDictionaryList = useAction(() =>
    Linking.openURL(DICTIONARY_LIST_URL),
  );
  return (
    <Card isPadded>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {STEPS.map(({ icon, text }) => (
        <View key={icon} style={styles.step}>
          <AppIcon name={icon} color="textSecondary" />
          <AppText style={styles.stepText}>{text}</AppText>
        </View>
      ))}
      <Button
        label="Browse yomitan.wiki"
        variant="secondary"
        icon="open-in-new"
        onPress={openDictionaryList}
      />
      <AppText variant="caption" color="textSecondary">
        Up to {prettyBytes(MAX_ARCHIVE_BYTES)} and{" "}
        {MAX_TERM_COUNT.toLocaleString("en")} entries each.
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: SPACING.md },
  stepText: { flex: 1 },
});

export default DictionaryGuide;
