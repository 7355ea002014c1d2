import type { ReactNode } from "react";

import AppearanceGroup from "./AppearanceGroup";
import GeneralGroup from "./GeneralGroup";
import GesturesGroup from "./GesturesGroup";
import LanguageGroup from "./LanguageGroup";
import PlaybackGroup from "./PlaybackGroup";
import QuarantineCard from "./QuarantineCard";
import PremiumStatusCard from "../premium/PremiumStatusCard";
import ScreenLayout from "../ui/ScreenLayout";
import ScrollContent from "../ui/ScrollContent";

const AppSettingsScreen = (): ReactNode => (
  <ScreenLayout title="Settings">
    <ScrollContent>
      <PremiumStatusCard />
      <QuarantineCard />
      <AppearanceGroup />
      <PlaybackGroup />
      <GesturesGroup />
      <LanguageGroup />
      <GeneralGroup />
    </ScrollContent>
  </ScreenLayout>
);

export default AppSettingsScreen;
