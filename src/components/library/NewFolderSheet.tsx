import type { ReactNode } from "react";

import { createFolder } from "@/src/actions/library/folders";
import { folderNameSchema } from "@/src/data/folder";
import { useAppContext } from "@/src/hooks/useAppContext";

import TextPromptSheet from "../ui/TextPromptSheet";

type Props = {
  /** The items to move into the new folder. */
  mediaIds?: readonly string[];
  onClose: () => void;
};

const NewFolderSheet = ({ mediaIds, onClose }: Props): ReactNode => {
  const context = useAppContext();
  return (
    <TextPromptSheet
      title="New folder"
      label="Name"
      submitLabel="Create"
      schema={folderNameSchema}
      onSubmit={(name) => createFolder(context, name, mediaIds)}
      onClose={onClose}
    />
  );
};

export default NewFolderSheet;
