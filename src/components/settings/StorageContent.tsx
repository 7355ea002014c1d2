import type { ReactNode } from "react";

import { deleteSpeechModel } from "@/src/actions/generate/deleteSpeechModel";
import {
  deleteConvertedCopies,
  deleteItemClips,
} from "@/src/actions/settings/freeStorage";
import type { StorageUsage } from "@/src/actions/settings/storageUsage";
import { SPEECH_MODEL_NAMES } from "@/src/data/speechModel";
import { useAction } from "@/src/hooks/useAction";

import StorageGroup from "./StorageGroup";
import StorageSummary from "./StorageSummary";
import ScrollContent from "../ui/ScrollContent";

type Props = { usage: StorageUsage; onDeleted: () => void };

const StorageContent = ({ usage, onDeleted }: Props): ReactNode => {
  const deleteModel = useAction(deleteSpeechModel);
  const deleteCopies = useAction(deleteConvertedCopies);
  const deleteClips = useAction(deleteItemClips);
  return (
    <ScrollContent>
      <StorageSummary usage={usage} />
      <StorageGroup
        title="Converted copies"
        entries={usage.convertedCopiesByItem.map(
          ({ mediaId, title, sizeBytes }) => ({
            id: mediaId,
            title,
            sizeBytes,
            deleteLabel: `Delete the converted copy of ${title}`,
            deleteEntry: () => deleteCopies(mediaId),
          }),
        )}
        emptyMessage="None. A file is converted only when this device can't play it."
        deleteMessage="The item keeps its subtitles and position. You can convert it again when you next open it."
        onDeleted={onDeleted}
      />
      <StorageGroup
        title="Speech models"
        entries={usage.models.map(({ model, sizeBytes, isComplete }) => ({
          id: model,
          title: `${SPEECH_MODEL_NAMES[model]} model${isComplete ? "" : " (unfinished download)"}`,
          sizeBytes,
          deleteLabel: `Delete the ${SPEECH_MODEL_NAMES[model]} model`,
          deleteEntry: () => deleteModel(model),
        }))}
        emptyMessage="None. A model is downloaded the first time you generate subtitles."
        deleteMessage="Subtitles you generated stay. You need a connection to download the model again."
        onDeleted={onDeleted}
      />
      <StorageGroup
        title="Clips"
        entries={usage.clipsByItem.map(({ mediaId, title, sizeBytes }) => ({
          id: mediaId,
          title,
          sizeBytes,
          deleteLabel: `Delete all clips of ${title}`,
          deleteEntry: () => deleteClips(mediaId),
        }))}
        emptyMessage="None. Tap a line in the player to make a clip."
        deleteMessage="Copies that you shared or saved elsewhere stay."
        onDeleted={onDeleted}
      />
    </ScrollContent>
  );
};

export default StorageContent;
