import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useCastDevices } from "@/src/hooks/cast/useCastDevices";
import { useAppContext } from "@/src/hooks/useAppContext";
import type { CastDevice } from "@/src/services/caster";
import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import OfflineBanner from "../ui/OfflineBanner";
import TitledGroup from "../ui/TitledGroup";

const DEVICE_DETAILS = {
  receiver: "Cuewren is open · needs its code",
  dlna: "The TV's own player · fewer controls",
};

type Props = { disabled: boolean; onSelect: (device: CastDevice) => void };

const DeviceList = ({ disabled, onSelect }: Props): ReactNode => {
  const palette = usePalette();
  const { supportsDlna } = useAppContext().services.caster;
  const { devices, errorMessage, searchAgain } = useCastDevices();
  const hint = supportsDlna
    ? "Turn the TV on and join the same Wi-Fi."
    : "A browser finds only TVs that have Cuewren open.";

  const emptyRow = (
    <View aria-live="polite" style={styles.emptyRow}>
      <View style={styles.fill}>
        <AppText variant="label">
          {devices ? "No TVs found" : "Searching for TVs…"}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      </View>
      {devices ? (
        <AppIcon name="tv-off" color="textSecondary" />
      ) : (
        <ActivityIndicator aria-label="Searching" color={palette.brand} />
      )}
    </View>
  );

  return (
    <TitledGroup title="TVs on this network">
      {errorMessage ? (
        <OfflineBanner message={errorMessage} onRetry={searchAgain} />
      ) : (
        <Card>
          {!devices?.length && emptyRow}
          {devices?.map((device) => (
            <ListRow
              key={device.id}
              title={device.name}
              detail={DEVICE_DETAILS[device.kind]}
              icon={device.kind === "receiver" ? "connected-tv" : "tv"}
              disabled={disabled}
              onPress={() => onSelect(device)}
            />
          ))}
        </Card>
      )}
    </TitledGroup>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});

export default DeviceList;
