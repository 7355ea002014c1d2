import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { RunningTask } from "@/src/storage/taskStore";
import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";
import ProgressBar from "./ProgressBar";

type Props = { task: RunningTask; detail?: string };

const TaskProgress = ({ task, detail }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <Card isPadded>
      <View style={styles.header}>
        <AppText variant="label" numberOfLines={2} style={styles.label}>
          {task.label}
        </AppText>
        {task.progress === null ? (
          <ActivityIndicator aria-hidden color={palette.brand} />
        ) : (
          <AppText variant="time" color="textSecondary">
            {Math.round(task.progress * 100)}%
          </AppText>
        )}
      </View>
      <ProgressBar label={task.label} progress={task.progress ?? 0} />
      {detail ? (
        <AppText variant="time" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
      <Button label="Cancel" variant="secondary" onPress={task.cancelTask} />
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
});

export default TaskProgress;
