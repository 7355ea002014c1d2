import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { replaceCastMedia } from "@/src/actions/cast/startCasting";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { useAction } from "@/src/hooks/useAction";
import type { CastFeature } from "@/src/services/caster";
import type { CastSession } from "@/src/storage/castStore";
import { SPACING } from "@/src/theme/metrics";

import AppIcon from "../../ui/AppIcon";
import AppText from "../../ui/AppText";
import BottomSheet from "../../ui/BottomSheet";
import Button from "../../ui/Button";
import Touchable from "../../ui/Touchable";

type Feature = CastFeature | "seek";

const FEATURE_NAMES: Record<Feature, string> = {
  seek: "Seeking and line steps",
  speed: "Speed",
  autoModes: "Auto pause, skip and repeat",
  trackChoice: "Changing tracks",
  offset: "Offset",
  style: "Style",
  listenFirst: "Listen first",
};

type Props = { session: CastSession };

/** Explains each disabled control, and offers burned-in subtitles where the TV may need them. */
const TvLimitsButton = ({ session }: Props): ReactNode => {
  const { mediaId, limitations, canBurnSubtitles } = session;
  const isSeekable = usePlaybackState(session, (state) => state.isSeekable);
  const replaceMedia = useAction(replaceCastMedia);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reasons = Object.entries({
    ...(!isSeekable && {
      seek: "The TV can only play this straight through.",
    }),
    ...limitations,
  }) as [Feature, string][];
  if (reasons.length === 0 && !canBurnSubtitles) return null;

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <AppIcon name="info-outline" size={18} />
        <AppText variant="secondary" style={styles.label}>
          {canBurnSubtitles
            ? "Missing subtitles or controls?"
            : "Why are some controls off?"}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <BottomSheet
          title="Limits on this TV"
          layout="form"
          onClose={() => setIsSheetOpen(false)}
        >
          {reasons.map(([feature, reason]) => (
            <View key={feature}>
              <AppText variant="label">{FEATURE_NAMES[feature]}</AppText>
              <AppText color="textSecondary">{reason}</AppText>
            </View>
          ))}
          {canBurnSubtitles && (
            <>
              <AppText>
                If the TV shows no subtitles, Cuewren can draw them into the
                picture. This takes a while and needs free storage.
              </AppText>
              <Button
                label="Burn in subtitles"
                onPress={() =>
                  replaceMedia({ mediaId, shouldBurnSubtitles: true })
                }
              />
            </>
          )}
        </BottomSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textDecorationLine: "underline" },
});

export default TvLimitsButton;
