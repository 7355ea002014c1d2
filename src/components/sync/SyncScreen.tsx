import type { ReactNode } from "react";

import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";

import SyncForm from "./SyncForm";
import MissingItemScreen from "../library/MissingItemScreen";
import Button from "../ui/Button";
import ScreenLayout from "../ui/ScreenLayout";
import ScrollContent from "../ui/ScrollContent";
import StatusView from "../ui/StatusView";

type Props = ScreenProps<"Sync">;

const SyncScreen = ({ navigation, route }: Props): ReactNode => {
  const item = useRecord("mediaItems", route.params.mediaId);
  const { tracks } = useMediaTracks(route.params.mediaId);

  if (!item) return <MissingItemScreen title="Sync" />;
  return (
    <ScreenLayout title="Sync">
      {tracks.length > 0 ? (
        <ScrollContent>
          <SyncForm item={item} />
        </ScrollContent>
      ) : (
        <StatusView
          icon="subtitles-off"
          title="No subtitles to sync"
          message="Load a subtitle file in the Player first."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </StatusView>
      )}
    </ScreenLayout>
  );
};

export default SyncScreen;
