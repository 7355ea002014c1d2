import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SavedLine } from "@/src/data/savedLine";
import {
  describeNextReview,
  formatLineCount,
} from "@/src/domain/saved/describeSavedLine";
import { listDueLines } from "@/src/domain/saved/reviewQueue";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";

type Props = {
  lines: readonly SavedLine[];
  nowMs: number;
  canExport: boolean;
  onExport: () => void;
};

const DueSummary = ({
  lines,
  nowMs,
  canExport,
  onExport,
}: Props): ReactNode => {
  const navigation = useAppNavigation();
  const dueCount = listDueLines(lines, nowMs).length;
  return (
    <Card isPadded>
      <View>
        <AppText role="heading" variant="display">
          {dueCount > 0 ? `${formatLineCount(dueCount)} due` : "All caught up"}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatLineCount(lines.length)} saved
          {dueCount === 0 && ` · ${describeNextReview(lines, nowMs)}`}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Review"
          icon="headphones"
          disabled={dueCount === 0}
          onPress={() => navigation.navigate("Review")}
          style={styles.button}
        />
        <Button
          label="Export to Anki"
          variant="secondary"
          disabled={!canExport}
          onPress={onExport}
          style={styles.button}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});

export default DueSummary;
