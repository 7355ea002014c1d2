import isEqual from "lodash/isEqual";
import prettyBytes from "pretty-bytes";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CLIP_TASK_KEY, createClip } from "@/src/actions/clips/createClip";
import { shareClip } from "@/src/actions/clips/shareClip";
import type { Clip } from "@/src/data/clip";
import { estimateClipBytes } from "@/src/domain/clips/clipFormat";
import type { ClipPlan } from "@/src/domain/clips/clipPlan";
import { findClipProblem } from "@/src/domain/clips/clipProblem";
import { formatClipDuration } from "@/src/domain/clips/describeClip";
import { StorageFullError } from "@/src/domain/errors";
import type { ClipDraft, ClipSource } from "@/src/hooks/clips/useClipDraft";
import { useFreeBytes } from "@/src/hooks/clips/useFreeBytes";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";
import { useTask } from "@/src/hooks/useTask";
import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import TaskProgress from "../ui/TaskProgress";

type Props = { source: ClipSource; draft: ClipDraft };

/** Offers Render, shows its progress, and offers Share for as long as the choices match the saved clip. */
const RenderBar = ({ source, draft: { plan, excerpt } }: Props): ReactNode => {
  const palette = usePalette();
  const navigation = useAppNavigation();
  const task = useTask(CLIP_TASK_KEY);
  const runCreateClip = useAction(createClip);
  const runShareClip = useAction(shareClip);
  const problem = findClipProblem(plan, useFreeBytes() ?? Infinity);
  const [result, setResult] = useState<{ plan: ClipPlan; clip: Clip }>();
  const savedClip = useRecord(
    "clips",
    result && isEqual(result.plan, plan) ? result.clip.id : null,
  );
  const barStyle = [
    styles.bar,
    { backgroundColor: palette.surface, borderColor: palette.divider },
  ];
  const storageAction = {
    label: "Free up space",
    onPress: () => navigation.navigate("Storage"),
  };

  const renderClip = async (): Promise<void> => {
    const { mediaId, sourceUri } = source;
    const clip = await runCreateClip({ mediaId, sourceUri, plan, excerpt });
    if (clip) setResult({ plan, clip });
  };

  if (task) {
    return (
      <View style={styles.progress}>
        <TaskProgress task={task} />
      </View>
    );
  }
  return (
    <View style={barStyle}>
      {problem && !savedClip && (
        <Banner
          severity="error"
          message={problem.message}
          action={
            problem instanceof StorageFullError ? storageAction : undefined
          }
        />
      )}
      <View style={styles.row}>
        <View aria-live="polite" testID="clip-summary" style={styles.summary}>
          <AppText variant="title">
            {savedClip ? "Clip saved" : formatClipDuration(plan.range)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {savedClip
              ? "Find it again in Clips"
              : `About ${prettyBytes(estimateClipBytes(plan), { maximumFractionDigits: 0 })}`}
          </AppText>
        </View>
        {savedClip ? (
          <Button
            label="Share"
            icon="share"
            onPress={() => runShareClip(savedClip)}
          />
        ) : (
          <Button
            label="Render"
            icon="movie"
            disabled={problem !== null}
            onPress={renderClip}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  progress: { padding: SPACING.lg, paddingTop: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  summary: { flex: 1 },
});

export default RenderBar;
