import type { ReactNode } from "react";

import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";

import TranslateForm from "./TranslateForm";
import MissingItemScreen from "../library/MissingItemScreen";
import PremiumGuard from "../premium/PremiumGuard";
import Button from "../ui/Button";
import ScreenLayout from "../ui/ScreenLayout";
import StatusView from "../ui/StatusView";

type Props = ScreenProps<"Translate">;

const TranslateScreen = ({ navigation, route }: Props): ReactNode => {
  const { mediaId } = route.params;
  const item = useRecord("mediaItems", mediaId);
  const { tracks, tracksBySlot } = useMediaTracks(mediaId);

  if (!item) return <MissingItemScreen title="Translate" />;

  return (
    <ScreenLayout title="Translate">
      <PremiumGuard feature="translation">
        {tracks.length === 0 && (
          <StatusView
            icon="subtitles-off"
            title="No subtitles to translate"
            message="Load a subtitle file in the Player, or generate subtitles from the audio."
          >
            <Button
              label="Generate subtitles"
              onPress={() => navigation.replace("Generate", { mediaId })}
            />
          </StatusView>
        )}
        {tracks.length > 0 && (
          <TranslateForm
            tracks={tracks}
            defaultTrack={tracksBySlot.a ?? tracks[0]}
          />
        )}
      </PremiumGuard>
    </ScreenLayout>
  );
};

export default TranslateScreen;
