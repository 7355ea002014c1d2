import type { ReactNode } from "react";

import ScreenLayout from "../ui/ScreenLayout";

const ReviewScreen = (): ReactNode => (
  <ScreenLayout title="Review">{null}</ScreenLayout>
);

export default ReviewScreen;
