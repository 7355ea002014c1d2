import { type ReactNode, useState } from "react";

import { moveItemsToFolder } from "@/src/actions/library/folders";
import type { MediaItem } from "@/src/data/mediaItem";
import { listSeriesItems } from "@/src/domain/library/episodes";
import { useFolders } from "@/src/hooks/library/useFolders";
import { useAction } from "@/src/hooks/useAction";
import { useRecords } from "@/src/hooks/useRecords";

import NewFolderSheet from "./NewFolderSheet";
import BottomSheet from "../ui/BottomSheet";
import ListRow from "../ui/ListRow";
import RadioRow from "../ui/RadioRow";
import SwitchRow from "../ui/SwitchRow";

type Props = { item: MediaItem; onClose: () => void };

const MoveToFolderSheet = ({ item, onClose }: Props): ReactNode => {
  const folders = useFolders();
  const moveItems = useAction(moveItemsToFolder);
  const episodes = listSeriesItems(item, useRecords("mediaItems"));
  const [shouldMoveSeries, setShouldMoveSeries] = useState(false);
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const mediaIds = (shouldMoveSeries ? episodes : [item]).map(({ id }) => id);

  const selectFolder = (folderId: string | null): void => {
    void moveItems(mediaIds, folderId);
    onClose();
  };

  if (isCreatingFolder)
    return <NewFolderSheet mediaIds={mediaIds} onClose={onClose} />;
  return (
    <BottomSheet title="Move to folder" onClose={onClose}>
      {episodes.length > 1 && (
        <SwitchRow
          title="Move the whole series"
          detail={`${episodes.length} episodes`}
          value={shouldMoveSeries}
          onChange={setShouldMoveSeries}
        />
      )}
      {[{ id: null, name: "No folder" }, ...folders].map(({ id, name }) => (
        <RadioRow
          key={String(id)}
          title={name}
          isSelected={id === item.folderId}
          onPress={() => selectFolder(id)}
        />
      ))}
      <ListRow
        title="New folder"
        icon="create-new-folder"
        onPress={() => setIsCreatingFolder(true)}
      />
    </BottomSheet>
  );
};

export default MoveToFolderSheet;
