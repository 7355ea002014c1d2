import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { MediaImport } from "@/src/hooks/library/useMediaImport";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import ImportProblemList from "./ImportProblemList";
import StoragePermissionSheet from "./StoragePermissionSheet";
import TaskProgress from "../ui/TaskProgress";

type Props = { mediaImport: MediaImport };

/** Shows an import's progress, then its problems, below the list so that scrolling cannot hide them. */
const ImportStatus = ({ mediaImport }: Props): ReactNode => {
  const palette = usePalette();
  const { task, problems, isPermissionDenied, startImport, dismissResult } =
    mediaImport;
  if (isPermissionDenied)
    return (
      <StoragePermissionSheet onRetry={startImport} onClose={dismissResult} />
    );
  if (!task && problems.length === 0) return null;
  return (
    <ScrollView
      style={[styles.panel, { borderColor: palette.divider }]}
      contentContainerStyle={styles.content}
    >
      {task ? (
        <View testID="import-progress">
          <TaskProgress task={task} />
        </View>
      ) : (
        <ImportProblemList problems={problems} onDismiss={dismissResult} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    maxHeight: "60%",
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  content: { ...CONTENT_COLUMN, paddingVertical: SPACING.md },
});

export default ImportStatus;
