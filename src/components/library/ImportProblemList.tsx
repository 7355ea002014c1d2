import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ImportProblem } from "@/src/actions/library/importProblem";
import { SPACING } from "@/src/theme/metrics";

import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";

const getHeading = (problems: ImportProblem[]): string => {
  const failureCount = problems.filter(
    (problem) => problem.severity === "error",
  ).length;
  if (failureCount === 0) return "About this import";
  return failureCount === 1
    ? "1 file wasn't imported"
    : `${failureCount} files weren't imported`;
};

type Props = { problems: ImportProblem[]; onDismiss: () => void };

const ImportProblemList = ({ problems, onDismiss }: Props): ReactNode => (
  <Card testID="import-problems" style={styles.card}>
    <View style={styles.header}>
      <AppText
        role="alert"
        aria-live="polite"
        variant="title"
        style={styles.fill}
      >
        {getHeading(problems)}
      </AppText>
      <IconButton
        icon="close"
        label="Dismiss"
        color="textSecondary"
        onPress={onDismiss}
      />
    </View>
    {problems.map(({ fileName, message, severity }, index) => (
      <View key={index} style={styles.problem}>
        {severity === "error" ? (
          <AppIcon name="error-outline" size={22} color="danger" />
        ) : (
          <AppIcon name="info-outline" size={22} color="textSecondary" />
        )}
        <View style={styles.fill}>
          <AppText variant="label" numberOfLines={2}>
            {fileName}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  header: { flexDirection: "row", alignItems: "center" },
  problem: { flexDirection: "row", gap: SPACING.md, paddingRight: SPACING.md },
  fill: { flex: 1 },
});

export default ImportProblemList;
