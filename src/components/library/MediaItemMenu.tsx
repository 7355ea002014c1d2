import { type ReactNode, useState } from "react";

import { deleteMediaItem } from "@/src/actions/library/deleteMediaItem";
import { renameMediaItem } from "@/src/actions/library/renameMediaItem";
import { attachSubtitleFile } from "@/src/actions/subtitles/attachSubtitleFile";
import { type MediaItem, mediaTitleSchema } from "@/src/data/mediaItem";
import { useAction } from "@/src/hooks/useAction";
import { useAppContext } from "@/src/hooks/useAppContext";

import MoveToFolderSheet from "./MoveToFolderSheet";
import BottomSheet from "../ui/BottomSheet";
import ConfirmSheet from "../ui/ConfirmSheet";
import ListRow from "../ui/ListRow";
import TextPromptSheet from "../ui/TextPromptSheet";

type Props = { item: MediaItem; onClose: () => void };

/** The actions on a library item or a stream. */
const MediaItemMenu = ({ item, onClose }: Props): ReactNode => {
  const context = useAppContext();
  const attachSubtitle = useAction(attachSubtitleFile);
  const deleteItem = useAction(deleteMediaItem);
  const [step, setStep] = useState<"menu" | "rename" | "move" | "delete">(
    "menu",
  );
  const isLocal = item.source === "local";

  const handleAttach = (): void => {
    onClose();
    void attachSubtitle(item.id);
  };

  switch (step) {
    case "menu":
      return (
        <BottomSheet title={item.title} onClose={onClose}>
          <ListRow
            title="Rename"
            icon="edit"
            onPress={() => setStep("rename")}
          />
          {isLocal && (
            <ListRow
              title="Move to folder"
              icon="drive-file-move-outline"
              onPress={() => setStep("move")}
            />
          )}
          <ListRow
            title="Attach subtitle"
            icon="subtitles"
            onPress={handleAttach}
          />
          <ListRow
            title="Delete"
            icon="delete-outline"
            isDestructive
            onPress={() => setStep("delete")}
          />
        </BottomSheet>
      );
    case "rename":
      return (
        <TextPromptSheet
          title="Rename"
          label="Name"
          initialValue={item.title}
          schema={mediaTitleSchema}
          onSubmit={(title) => renameMediaItem(context, item.id, title)}
          onClose={onClose}
        />
      );
    case "move":
      return <MoveToFolderSheet item={item} onClose={onClose} />;
    case "delete":
      return (
        <ConfirmSheet
          title={`Delete “${item.title}”?`}
          message={
            isLocal
              ? "This removes it from your library with its subtitles, preferences and clips. Your original file and your saved lines stay."
              : "This removes the address with its subtitles, preferences and clips. Your saved lines stay."
          }
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteItem(item.id)}
          onClose={onClose}
        />
      );
  }
};

export default MediaItemMenu;
