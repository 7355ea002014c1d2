import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const ClipScreen = (): ReactNode => (
  <ScreenLayout title="Clip">{null}</ScreenLayout>
);

export default ClipScreen;
