import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { CueIssue } from "@/src/domain/editor/validateCues";
import { SPACING } from "@/src/theme/metrics";

import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";

type Props = { issue: CueIssue };

const IssueMessage = ({ issue }: Props): ReactNode => {
  const isError = issue.severity === "error";
  const color = isError ? "danger" : "warning";
  return (
    <View style={styles.message}>
      <AppIcon
        name={isError ? "error-outline" : "layers"}
        size={18}
        color={color}
      />
      <AppText
        role={isError ? "alert" : undefined}
        aria-live={isError ? "polite" : undefined}
        variant="secondary"
        color={color}
        style={styles.text}
      >
        {issue.message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  message: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flex: 1 },
});

export default IssueMessage;
