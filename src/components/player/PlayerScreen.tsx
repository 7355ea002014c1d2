import type { ReactNode } from "react";

import { useCastSession } from "@/src/hooks/cast/useCastSession";
import { usePlayerView } from "@/src/hooks/player/usePlayerView";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";

import PlayerView from "./PlayerView";
import RemoteView from "../cast/remote/RemoteView";
import MediaFileGate from "../library/MediaFileGate";
import MissingItemScreen from "../library/MissingItemScreen";

const PlayerScreen = ({ route }: ScreenProps<"Player">): ReactNode => {
  const item = useRecord("mediaItems", route.params.mediaId);
  const castSession = useCastSession();
  // Held here so that full screen and brightness outlast the PlayerView of one episode.
  const view = usePlayerView();

  if (!item) return <MissingItemScreen title="Player" />;

  if (castSession?.mediaId === item.id)
    return <RemoteView session={castSession} title={item.title} />;
  // The fields are passed separately because `item` changes whenever its position is saved.
  return (
    <MediaFileGate key={item.id} item={item}>
      <PlayerView
        mediaId={item.id}
        title={item.title}
        isVideoExpected={item.hasVideo}
        view={view}
      />
    </MediaFileGate>
  );
};

export default PlayerScreen;
