import { type ReactNode, useState } from "react";

import { moveItemToFolder } from "@/src/actions/library/folders";
import type { MediaItem } from "@/src/data/mediaItem";
import { useFolders } from "@/src/hooks/library/useFolders";
import { useAction } from "@/src/hooks/useAction";

import NewFolderSheet from "./NewFolderSheet";
import BottomSheet from "../ui/BottomSheet";
import ListRow from "../ui/ListRow";
import RadioRow from "../ui/RadioRow";

type Props = { item: MediaItem; onClose: () => void };

const MoveToFolderSheet = ({ item, onClose }: Props): ReactNode => {
  const folders = useFolders();
  const moveItem = useAction(moveItemToFolder);
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);

  const selectFolder = (folderId: string | null): void => {
    void moveItem(item.id, folderId);
    onClose();
  };

  if (isCreatingFolder)
    return <NewFolderSheet mediaId={item.id} onClose={onClose} />;
  return (
    <BottomSheet title="Move to folder" onClose={onClose}>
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
