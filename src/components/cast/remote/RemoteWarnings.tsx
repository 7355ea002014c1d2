import formatDuration from "format-duration";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { SILENT_TV_MESSAGE } from "@/src/domain/cast/castStatus";
import type { CastSession } from "@/src/storage/castStore";
import { SPACING } from "@/src/theme/metrics";

import Banner from "../../ui/Banner";

type Props = { session: CastSession };

const RemoteWarnings = ({ session: { warnings } }: Props): ReactNode => {
  const isSilent = useStore(warnings, (state) => state.isSilent);
  const missedStartMs = useStore(warnings, (state) => state.missedStartMs);
  if (!isSilent && missedStartMs === undefined) return null;

  return (
    <View style={styles.list}>
      {isSilent && (
        <Banner
          severity="warning"
          icon="volume-off"
          message={SILENT_TV_MESSAGE}
        />
      )}
      {missedStartMs !== undefined && (
        <Banner
          severity="warning"
          message={`This TV can't jump to ${formatDuration(missedStartMs)}, so it started from the beginning. You won't lose your place.`}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { marginTop: SPACING.sm, gap: SPACING.sm },
});

export default RemoteWarnings;
