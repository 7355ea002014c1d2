import formatDuration from "format-duration";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useCues } from "@/src/hooks/useCues";
import { TYPOGRAPHY } from "@/src/theme/typography";
import { usePalette } from "@/src/theme/usePalette";

import CueText from "../subtitles/CueText";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import TitledGroup from "../ui/TitledGroup";

const VISIBLE_CUE_COUNT = 4;

type Props = { jobId: string };

/** Lets the learner notice a wrong language or audio track early. */
const LatestLines = ({ jobId }: Props): ReactNode => {
  const palette = usePalette();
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
            <CueText
              cue={cue}
              textStyle={{ ...TYPOGRAPHY.body, color: palette.textPrimary }}
            />
          </View>
        ))}
      </Card>
    </TitledGroup>
  );
};

export default LatestLines;
