import type { ComponentProps, ReactNode } from "react";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { useChapters } from "@/src/hooks/player/useChapters";

import ChapterButton from "./ChapterButton";
import TitleBar from "../ui/TitleBar";

type Props = Pick<
  ComponentProps<typeof TitleBar>,
  "title" | "style" | "children"
> & {
  session: Pick<PlaybackSession, "store" | "seekTo">;
  mediaId: string;
};

/** The title bar of the Player and of the remote, with the current chapter when the item has chapters. */
const PlaybackTitleBar = ({
  session,
  mediaId,
  ...barProps
}: Props): ReactNode => {
  const chapters = useChapters(mediaId);
  return (
    <TitleBar
      {...barProps}
      titleControl={
        chapters && (
          <ChapterButton
            session={session}
            mediaTitle={barProps.title}
            chapters={chapters}
          />
        )
      }
    />
  );
};

export default PlaybackTitleBar;
