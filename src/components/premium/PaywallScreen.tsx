import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const PaywallScreen = (): ReactNode => (
  <ScreenLayout title="Paywall">{null}</ScreenLayout>
);

export default PaywallScreen;
