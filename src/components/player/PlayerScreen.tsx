import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const PlayerScreen = (): ReactNode => (
  <ScreenLayout title="Player">{null}</ScreenLayout>
);

export default PlayerScreen;
