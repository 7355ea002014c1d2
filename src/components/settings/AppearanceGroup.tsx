import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { updateSettings } from "@/src/actions/updatePreferences";
import { useAction } from "@/src/hooks/useAction";
import { useSettings } from "@/src/hooks/useSettings";
import { SPACING } from "@/src/theme/metrics";

import DefaultStyleSheet from "./DefaultStyleSheet";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import ChipGroup from "../ui/ChipGroup";
import ListRow from "../ui/ListRow";
import TitledGroup from "../ui/TitledGroup";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

const AppearanceGroup = (): ReactNode => {
  const settings = useSettings();
  const saveSettings = useAction(updateSettings);
  const [isEditingStyle, setIsEditingStyle] = useState(false);
  return (
    <TitledGroup title="Appearance">
      <Card style={styles.card}>
        <View style={styles.theme}>
          <AppText variant="title">Theme</AppText>
          <ChipGroup
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => saveSettings({ theme })}
          />
        </View>
        <ListRow
          title="Default subtitle style"
          detail="Font, size, colour and position"
          icon="chevron-right"
          onPress={() => setIsEditingStyle(true)}
        />
      </Card>
      {isEditingStyle && (
        <DefaultStyleSheet onClose={() => setIsEditingStyle(false)} />
      )}
    </TitledGroup>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  theme: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

export default AppearanceGroup;
