import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  openSubscriptionSettings,
  restorePremium,
} from "@/src/actions/premium/purchasePremium";
import type { PremiumStatus } from "@/src/domain/premium/entitlement";
import { usePremiumStatus } from "@/src/hooks/premium/usePremiumStatus";
import { useAction } from "@/src/hooks/useAction";
import { useAppContext } from "@/src/hooks/useAppContext";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";
import { SINGLETON_ID } from "@/src/storage/tables";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";

const STATUS_TEXT: Record<PremiumStatus, { title: string; detail: string }> = {
  free: {
    title: "Free plan",
    detail:
      "Premium adds translation, line-by-line playback, editing and export.",
  },
  active: {
    title: "Premium is active",
    detail: "Every study tool is unlocked.",
  },
  unverified: {
    title: "Premium is paused",
    detail: "Go online and restore your purchase to confirm your subscription.",
  },
};

const formatDate = (timestamp: string): string =>
  new Date(timestamp).toLocaleDateString(undefined, { dateStyle: "long" });

const PremiumStatusCard = (): ReactNode => {
  const palette = usePalette();
  const navigation = useAppNavigation();
  const { store } = useAppContext().services.billing;
  const status = usePremiumStatus();
  const expiresAt = useRecord("entitlement", SINGLETON_ID)?.expiresAt;
  const manageSubscription = useAction(openSubscriptionSettings);
  const restorePurchases = useAction(restorePremium);
  const restore = useMutation({ mutationFn: () => restorePurchases() });

  return (
    <Card isPadded>
      <View style={styles.summary}>
        <View style={[styles.icon, { backgroundColor: palette.brandMuted }]}>
          <AppIcon name="workspace-premium" color="brand" />
        </View>
        <View style={styles.text}>
          <AppText variant="title">{STATUS_TEXT[status].title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {status === "active" && expiresAt
              ? `Paid until ${formatDate(expiresAt)}`
              : STATUS_TEXT[status].detail}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        {status === "free" ? (
          <Button
            label="See Premium"
            onPress={() => navigation.navigate("Paywall", {})}
            style={styles.button}
          />
        ) : (
          <Button
            label="Manage subscription"
            variant="secondary"
            onPress={manageSubscription}
            style={styles.button}
          />
        )}
        {store && (
          <Button
            label="Restore purchases"
            variant="secondary"
            isBusy={restore.isPending}
            onPress={restore.mutate}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  icon: { padding: SPACING.md, borderRadius: RADII.pill },
  text: { flex: 1, gap: 2 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});

export default PremiumStatusCard;
