import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const TranslateScreen = (): ReactNode => (
  <ScreenLayout title="Translate">{null}</ScreenLayout>
);

export default TranslateScreen;
