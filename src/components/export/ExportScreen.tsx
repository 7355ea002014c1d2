import type { ReactNode } from "react";

import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";

import ExportForm from "./ExportForm";
import MissingItemScreen from "../library/MissingItemScreen";
import PremiumGuard from "../premium/PremiumGuard";
import Button from "../ui/Button";
import ScreenLayout from "../ui/ScreenLayout";
import StatusView from "../ui/StatusView";

type Props = ScreenProps<"Export">;

const ExportScreen = ({ navigation, route }: Props): ReactNode => {
  const { mediaId } = route.params;
  const item = useRecord("mediaItems", mediaId);
  const { tracks, tracksBySlot } = useMediaTracks(mediaId);

  if (!item) return <MissingItemScreen title="Export" />;
  return (
    <ScreenLayout title="Export">
      <PremiumGuard feature="export">
        {tracks.length > 0 ? (
          <ExportForm
            title={item.title}
            tracks={tracks}
            displayedTracks={[tracksBySlot.a, tracksBySlot.b].filter(
              (track) => track !== undefined,
            )}
          />
        ) : (
          <StatusView
            icon="subtitles-off"
            title="No subtitles to export"
            message="Load a subtitle file in the Player, or generate subtitles from the audio."
          >
            <Button label="Go back" onPress={() => navigation.goBack()} />
          </StatusView>
        )}
      </PremiumGuard>
    </ScreenLayout>
  );
};

export default ExportScreen;
