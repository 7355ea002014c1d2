import type { ReactNode } from "react";

import { getPlayableUri } from "@/src/domain/media/playableUri";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";

import ClipLoader from "./ClipLoader";
import MediaFileGate from "../library/MediaFileGate";
import MissingItemScreen from "../library/MissingItemScreen";
import IconButton from "../ui/IconButton";
import ScreenLayout from "../ui/ScreenLayout";

type Props = ScreenProps<"Clip">;

const ClipScreen = ({ navigation, route }: Props): ReactNode => {
  const { mediaId, slot, cueIndex } = route.params;
  const item = useRecord("mediaItems", mediaId);

  if (!item) return <MissingItemScreen title="Clip" />;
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
