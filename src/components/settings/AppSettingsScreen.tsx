import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const AppSettingsScreen = (): ReactNode => (
  <ScreenLayout title="Settings">{null}</ScreenLayout>
);

export default AppSettingsScreen;
