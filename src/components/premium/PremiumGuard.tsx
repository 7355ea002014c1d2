import { type ReactNode, useState } from "react";

import {
  PREMIUM_FEATURES,
  type PremiumFeature,
} from "@/src/domain/premium/premiumFeatures";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";

import Button from "../ui/Button";
import StatusView from "../ui/StatusView";

type Props = {
  feature: PremiumFeature;
  /** Wraps the locked state, for `children` that render their own screen layout. */
  renderLocked?: (lockedView: ReactNode) => ReactNode;
  children: ReactNode;
};

/**
 * Wraps the content of a premium screen, which a free learner can reach by link. Content that was
 * unlocked stays mounted when the entitlement lapses, so that unsaved work is not lost.
 */
const PremiumGuard = ({
  feature,
  renderLocked,
  children,
}: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { isLocked } = usePremiumGate(feature);
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) setWasUnlocked(true);

  if (wasUnlocked) return children;
  const lockedView = (
    <StatusView
      icon="lock"
      title="This is part of Premium"
      message={`${PREMIUM_FEATURES[feature]}.`}
    >
      <Button
        label="See Premium"
        onPress={() => navigation.navigate("Paywall", { feature })}
      />
    </StatusView>
  );
  return renderLocked ? renderLocked(lockedView) : lockedView;
};

export default PremiumGuard;
