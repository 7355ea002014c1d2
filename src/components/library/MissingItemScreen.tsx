import type { ReactNode } from "react";

import { useAppNavigation } from "@/src/hooks/useAppNavigation";

import Button from "../ui/Button";
import ScreenLayout from "../ui/ScreenLayout";
import StatusView from "../ui/StatusView";

type Props = { title: string };

/** Replaces a screen whose link names a deleted item. */
const MissingItemScreen = ({ title }: Props): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <ScreenLayout title={title}>
      <StatusView
        icon="search-off"
        title="This item is no longer in your library"
      >
        <Button
          label="Go to Library"
          onPress={() => navigation.popTo("Home", { screen: "Library" })}
        />
      </StatusView>
    </ScreenLayout>
  );
};

export default MissingItemScreen;
