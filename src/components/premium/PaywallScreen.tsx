import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";

import { usePremiumStatus } from "@/src/hooks/premium/usePremiumStatus";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";

import PremiumOffer from "./PremiumOffer";
import Button from "../ui/Button";
import ScreenLayout from "../ui/ScreenLayout";
import StatusView from "../ui/StatusView";

type Props = ScreenProps<"Paywall">;

const PaywallScreen = ({ navigation, route }: Props): ReactNode => {
  const isFocused = useIsFocused();
  const isPremium = usePremiumStatus() === "active";
  const [wasPremiumOnMount] = useState(isPremium);

  // Covers a purchase, a restore, and a pending payment that completes while the screen is open.
  useEffect(() => {
    if (isFocused && isPremium && !wasPremiumOnMount) navigation.goBack();
  }, [isFocused, isPremium, wasPremiumOnMount, navigation]);

  return (
    <ScreenLayout title="Cuewren Premium" isModal>
      {isPremium && wasPremiumOnMount ? (
        <StatusView
          icon="workspace-premium"
          title="You have Premium"
          message="Every study tool is unlocked."
        >
          <Button label="Continue" onPress={() => navigation.goBack()} />
        </StatusView>
      ) : (
        <PremiumOffer requestedFeature={route.params?.feature} />
      )}
    </ScreenLayout>
  );
};

export default PaywallScreen;
