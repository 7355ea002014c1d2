import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const ExportScreen = (): ReactNode => (
  <ScreenLayout title="Export">{null}</ScreenLayout>
);

export default ExportScreen;
