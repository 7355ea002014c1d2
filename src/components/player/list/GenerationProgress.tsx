import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { GenerationJob } from "@/src/data/generationJob";
import { formatPercent } from "@/src/domain/text/formatRatio";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";

import AppIcon from "../../ui/AppIcon";
import AppText from "../../ui/AppText";
import ProgressBar from "../../ui/ProgressBar";
import Touchable from "../../ui/Touchable";

type Props = { job: GenerationJob };

/** The progress of a generation job, as a link to the Generate screen. */
const GenerationProgress = ({ job }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const label =
    job.state === "downloadingModel"
      ? "Downloading the model"
      : "Generating subtitles";
  return (
    <View style={styles.container}>
      <Touchable
        onPress={() =>
          navigation.navigate("Generate", { mediaId: job.mediaId })
        }
        style={styles.row}
      >
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="time" color="textSecondary">
          {formatPercent(job.progress)}
        </AppText>
        <AppIcon name="chevron-right" color="textSecondary" />
      </Touchable>
      <ProgressBar label={label} progress={job.progress} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  label: { flex: 1 },
});

export default GenerationProgress;
