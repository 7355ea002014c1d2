import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const ThirdPartyNoticesScreen = (): ReactNode => (
  <ScreenLayout title="Licences">{null}</ScreenLayout>
);

export default ThirdPartyNoticesScreen;
