import type { ReactNode } from "react";

import { useAppNavigation } from "@/src/hooks/useAppNavigation";

import Button from "../ui/Button";
import StatusView from "../ui/StatusView";

const NoSavedLines = (): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <StatusView
      icon="bookmark-border"
      title="No saved lines yet"
      message="Tap a line in the Player, then Save line. It stays here with its sound and picture, ready to review."
    >
      <Button
        label="Open Library"
        onPress={() => navigation.popTo("Home", { screen: "Library" })}
      />
    </StatusView>
  );
};

export default NoSavedLines;
