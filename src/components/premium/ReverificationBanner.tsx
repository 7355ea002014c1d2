import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { refreshEntitlement } from "@/src/actions/premium/verifyEntitlement";
import { useAppContext } from "@/src/hooks/useAppContext";

import Banner from "../ui/Banner";
import RequestErrorBanner from "../ui/RequestErrorBanner";

/** Verifies a subscription whose offline period has ended, so that its owner is not asked to pay again. */
const ReverificationBanner = (): ReactNode => {
  const context = useAppContext();
  const { error, refetch } = useQuery({
    queryKey: ["entitlementRefresh"],
    queryFn: () => refreshEntitlement(context),
    gcTime: 0,
  });

  return error ? (
    <RequestErrorBanner
      error={error}
      offlineMessage="Go online to confirm your subscription. Premium works offline for 7 days at a time."
      onRetry={() => refetch()}
    />
  ) : (
    <Banner
      severity="info"
      icon="sync"
      message="Confirming your subscription…"
    />
  );
};

export default ReverificationBanner;
