import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const GenerateScreen = (): ReactNode => (
  <ScreenLayout title="Generate">{null}</ScreenLayout>
);

export default GenerateScreen;
