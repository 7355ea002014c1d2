import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const StorageScreen = (): ReactNode => (
  <ScreenLayout title="Storage">{null}</ScreenLayout>
);

export default StorageScreen;
