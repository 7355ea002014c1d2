import formatDuration from "format-duration";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getTextDirection } from "@/src/domain/text/textDirection";
import { useCues } from "@/src/hooks/useCues";

import AppText from "../ui/AppText";
import Card from "../ui/Card";
import TitledGroup from "../ui/TitledGroup";

const VISIBLE_CUE_COUNT = 4;

type Props = { jobId: string };

/** Lets the learner notice a wrong language or audio track early. */
const LatestLines = ({ jobId }: Props): ReactNode => {
  const cues = useCues(jobId) ?? [];
  return (
    <TitledGroup title="Latest lines">
      <Card isPadded>
        {cues.length === 0 && (
          <AppText color="textSecondary">Listening for speech…</AppText>
        )}
        {cues.slice(-VISIBLE_CUE_COUNT).map((cue) => (
          <View key={cue.id} testID="generated-line">
            <AppText variant="time" color="textSecondary">
              {formatDuration(cue.startMs)}
            </AppText>
            <AppText style={styles[getTextDirection(cue.text)]}>
              {cue.text}
            </AppText>
          </View>
        ))}
      </Card>
    </TitledGroup>
  );
};

const styles = StyleSheet.create({
  ltr: { writingDirection: "ltr", textAlign: "left" },
  rtl: { writingDirection: "rtl", textAlign: "right" },
});

export default LatestLines;
