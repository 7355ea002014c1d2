import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const SyncScreen = (): ReactNode => (
  <ScreenLayout title="Sync">{null}</ScreenLayout>
);

export default SyncScreen;
