import type { ReactNode } from "react";

import { createFolder } from "@/src/actions/library/folders";
import { folderNameSchema } from "@/src/data/folder";
import { useAppContext } from "@/src/hooks/useAppContext";

import TextPromptSheet from "../ui/TextPromptSheet";

type Props = {
  /** An item to move into the new folder. */
  mediaId?: string;
  onCreated?: () => void;
  onClose: () => void;
};

const NewFolderSheet = ({ mediaId, onCreated, onClose }: Props): ReactNode => {
  const context = useAppContext();
  return (
    <TextPromptSheet
      title="New folder"
      label="Name"
      submitLabel="Create"
      schema={folderNameSchema}
      onSubmit={(name) => createFolder(context, name, mediaId).then(onCreated)}
      onClose={onClose}
    />
  );
};

export default NewFolderSheet;
