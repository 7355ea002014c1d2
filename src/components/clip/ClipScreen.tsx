import type { ReactNode } from "react";

import { getPlayableUri } from "@/src/domain/media/playableUri";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";

import ClipLoader from "./ClipLoader";
import MediaFileGate from "../library/MediaFileGate";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import ScreenLayout from "../ui/ScreenLayout";
import StatusView from "../ui/StatusView";

type Props = ScreenProps<"Clip">;

const ClipScreen = ({ navigation, route }: Props): ReactNode => {
  const { mediaId, slot, cueIndex } = route.params;
  const item = useRecord("mediaItems", mediaId);

  if (!item) {
    return (
      <ScreenLayout title="Clip">
        <StatusView
          icon="search-off"
          title="This item is no longer in your library"
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </StatusView>
      </ScreenLayout>
    );
  }
  return (
    <MediaFileGate item={item}>
      <ScreenLayout
        title="Clip"
        headerActions={
          <IconButton
            icon="video-library"
            label="Clips"
            onPress={() => navigation.navigate("Clips", { mediaId })}
          />
        }
      >
        <ClipLoader
          key={`${slot}-${cueIndex}`}
          mediaId={mediaId}
          sourceUri={getPlayableUri(item)}
          slot={slot}
          cueIndex={cueIndex}
        />
      </ScreenLayout>
    </MediaFileGate>
  );
};

export default ClipScreen;
