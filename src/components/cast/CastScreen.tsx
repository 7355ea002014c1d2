import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const CastScreen = (): ReactNode => (
  <ScreenLayout title="Cast">{null}</ScreenLayout>
);

export default CastScreen;
