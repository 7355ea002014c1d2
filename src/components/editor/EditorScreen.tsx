import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const EditorScreen = (): ReactNode => (
  <ScreenLayout title="Editor">{null}</ScreenLayout>
);

export default EditorScreen;
