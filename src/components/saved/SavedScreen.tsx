import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const SavedScreen = (): ReactNode => (
  <ScreenLayout title="Saved">{null}</ScreenLayout>
);

export default SavedScreen;
