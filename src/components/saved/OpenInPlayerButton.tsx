import type { ReactNode } from "react";

import { setItemPosition } from "@/src/actions/playback/setItemPosition";
import type { SavedLine } from "@/src/data/savedLine";
import { findSourceItem } from "@/src/domain/saved/findSourceItem";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useRecords } from "@/src/hooks/useRecords";

import Button from "../ui/Button";

type Props = { line: SavedLine; onOpened: () => void };

/** Renders nothing when the line's recording has been deleted. */
const OpenInPlayerButton = ({ line, onOpened }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const item = findSourceItem(line, useRecords("mediaItems"));
  const openPlayer = useAction(async (context, mediaId: string) => {
    await setItemPosition(context, mediaId, line.startMs);
    navigation.navigate("Player", { mediaId });
    onOpened();
  });
  if (!item) return null;
  return (
    <Button
      label="Open in Player"
      icon="play-arrow"
      onPress={() => openPlayer(item.id)}
    />
  );
};

export default OpenInPlayerButton;
