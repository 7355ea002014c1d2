import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { setDefaultSpeed } from "@/src/actions/settings/setDefaultSpeed";
import { updateSettings } from "@/src/actions/updatePreferences";
import { SPEED_RANGE } from "@/src/data/playerPrefs";
import { LINE_PADDING_RANGE_MS } from "@/src/data/settings";
import { formatMultiplier } from "@/src/domain/text/formatRatio";
import { useAction } from "@/src/hooks/useAction";
import { useSettings } from "@/src/hooks/useSettings";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Card from "../ui/Card";
import SliderField from "../ui/SliderField";
import SwitchRow from "../ui/SwitchRow";
import TitledGroup from "../ui/TitledGroup";

const PlaybackGroup = (): ReactNode => {
  const settings = useSettings();
  const saveSettings = useAction(updateSettings);
  const saveDefaultSpeed = useAction(setDefaultSpeed);
  return (
    <TitledGroup title="Playback">
      <Card style={styles.card}>
        <SwitchRow
          title="Background playback"
          detail="Keep listening with the screen off or in another app"
          value={settings.backgroundPlayback}
          onChange={(backgroundPlayback) =>
            saveSettings({ backgroundPlayback })
          }
        />
        <View style={styles.field}>
          <SliderField
            label="Default speed"
            value={settings.defaultSpeed}
            range={SPEED_RANGE}
            formatValue={formatMultiplier}
            onChange={saveDefaultSpeed}
          />
          <AppText variant="secondary" color="textSecondary">
            Applies to every item whose speed you have not changed
          </AppText>
        </View>
        <View style={styles.field}>
          <SliderField
            label="Line padding"
            value={settings.linePaddingMs}
            range={LINE_PADDING_RANGE_MS}
            formatValue={(paddingMs) => `${paddingMs} ms`}
            onChange={(linePaddingMs) => saveSettings({ linePaddingMs })}
          />
          <AppText variant="secondary" color="textSecondary">
            Extra time before a line pauses or repeats, for speech that runs
            past its subtitle
          </AppText>
        </View>
      </Card>
    </TitledGroup>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

export default PlaybackGroup;
