import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const ClipListScreen = (): ReactNode => (
  <ScreenLayout title="Clips">{null}</ScreenLayout>
);

export default ClipListScreen;
