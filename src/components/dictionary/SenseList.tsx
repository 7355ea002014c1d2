import uniq from "lodash/uniq";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Sense } from "@/src/domain/dictionary/findEntries";
import { SPACING } from "@/src/theme/metrics";

import CaptionRow from "./CaptionRow";
import AppText from "../ui/AppText";

const COLLAPSED_SENSE_COUNT = 3;

type Props = { senses: Sense[] };

const SenseList = ({ senses }: Props): ReactNode => {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSenses = isExpanded
    ? senses
    : senses.slice(0, COLLAPSED_SENSE_COUNT);
  const toggleAction = {
    label: isExpanded ? "Show fewer" : `Show all ${senses.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      {visibleSenses.map(({ meaning, tags }, index) => (
        <View key={index}>
          {tags !== "" && tags !== senses[index - 1]?.tags && (
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.tags}
            >
              {tags}
            </AppText>
          )}
          <View style={styles.sense}>
            {senses.length > 1 && (
              <AppText color="textSecondary" style={styles.number}>
                {index + 1}.
              </AppText>
            )}
            <AppText style={styles.meaning}>{meaning}</AppText>
          </View>
        </View>
      ))}
      <CaptionRow
        message={uniq(
          visibleSenses.map(({ dictionaryTitle }) => dictionaryTitle),
        ).join(" · ")}
        action={senses.length > COLLAPSED_SENSE_COUNT ? toggleAction : null}
      />
    </>
  );
};

const styles = StyleSheet.create({
  tags: { fontStyle: "italic" },
  sense: { flexDirection: "row", gap: SPACING.sm },
  number: { fontVariant: ["tabular-nums"] },
  meaning: { flex: 1 },
});

export default SenseList;
