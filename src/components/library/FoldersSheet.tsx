import { type ReactNode, useState } from "react";

import { useFolders } from "@/src/hooks/library/useFolders";

import FolderRow from "./FolderRow";
import NewFolderSheet from "./NewFolderSheet";
import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";
import Button from "../ui/Button";

type Props = { onClose: () => void };

const FoldersSheet = ({ onClose }: Props): ReactNode => {
  const folders = useFolders();
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  return (
    <>
      <BottomSheet title="Folders" layout="form" onClose={onClose}>
        {folders.length === 0 && (
          <AppText color="textSecondary">
            Group your library by series, language or level. Your files stay
            where they are.
          </AppText>
        )}
        {folders.map((folder) => (
          <FolderRow key={folder.id} folder={folder} />
        ))}
        <Button
          label="New folder"
          icon="create-new-folder"
          onPress={() => setIsCreatingFolder(true)}
        />
      </BottomSheet>
      {isCreatingFolder && (
        <NewFolderSheet onClose={() => setIsCreatingFolder(false)} />
      )}
    </>
  );
};

export default FoldersSheet;
