import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const DictionariesScreen = (): ReactNode => (
  <ScreenLayout title="Dictionaries">{null}</ScreenLayout>
);

export default DictionariesScreen;
