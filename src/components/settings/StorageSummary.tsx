import sumBy from "lodash/sumBy";
import prettyBytes from "pretty-bytes";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { StorageUsage } from "@/src/actions/settings/storageUsage";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Card from "../ui/Card";
import ProgressBar from "../ui/ProgressBar";

type Props = { usage: StorageUsage };

const StorageSummary = ({ usage }: Props): ReactNode => {
  const categories = [
    { name: "Imported media", sizeBytes: usage.libraryBytes },
    {
      name: "Converted copies",
      sizeBytes: sumBy(usage.convertedCopiesByItem, "sizeBytes"),
    },
    { name: "Speech models", sizeBytes: sumBy(usage.models, "sizeBytes") },
    { name: "Clips", sizeBytes: sumBy(usage.clipsByItem, "sizeBytes") },
    { name: "Dictionaries", sizeBytes: usage.dictionaryBytes },
    { name: "Saved lines", sizeBytes: usage.savedLineBytes },
  ].filter((category) => category.sizeBytes > 0);

  return (
    <Card isPadded>
      <View>
        <AppText variant="display">
          {prettyBytes(usage.totalBytes)} used
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {prettyBytes(usage.freeBytes)} available
        </AppText>
      </View>
      {categories.map(({ name, sizeBytes }) => (
        <View key={name} style={styles.category}>
          <View style={styles.labels}>
            <AppText variant="secondary">{name}</AppText>
            <AppText variant="time" color="textSecondary">
              {prettyBytes(sizeBytes)}
            </AppText>
          </View>
          <ProgressBar
            label={`${name}, share of used space`}
            progress={sizeBytes / usage.totalBytes}
          />
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  category: { gap: SPACING.xs },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});

export default StorageSummary;
