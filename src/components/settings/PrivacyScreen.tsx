import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const PrivacyScreen = (): ReactNode => (
  <ScreenLayout title="Privacy">{null}</ScreenLayout>
);

export default PrivacyScreen;
