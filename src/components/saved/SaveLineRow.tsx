import { type ReactNode, useState } from "react";
import { ActivityIndicator } from "react-native";

import { getSaveLineTaskKey, saveLine } from "@/src/actions/saved/saveLine";
import type { ChosenWord } from "@/src/data/chosenWord";
import type { SelectedLine } from "@/src/domain/playback/selectedLine";
import {
  createSavedLineId,
  findSavedLineChange,
  type SavedLineChange,
} from "@/src/domain/saved/savedLineContent";
import { useAction } from "@/src/hooks/useAction";
import { useRecord } from "@/src/hooks/useRecords";
import { useTask } from "@/src/hooks/useTask";
import { usePalette } from "@/src/theme/usePalette";

import DeleteLineSheet from "./DeleteLineSheet";
import AppIcon from "../ui/AppIcon";
import ListRow from "../ui/ListRow";

type Props = { line: SelectedLine; word: ChosenWord | null };

/** `change` is null for a line that is not saved. */
const getSaveLabels = (
  change: SavedLineChange | null,
  word: ChosenWord | null,
): { title: string; detail?: string } => {
  const title = "Update saved line";
  const wordDetail = word ? `With “${word.headword}”` : undefined;
  switch (change) {
    case null:
      return { title: "Save line", detail: wordDetail };
    case "word":
      return { title, detail: wordDetail };
    case "translation":
      return { title, detail: "With this translation" };
    case "timing":
      return { title, detail: "With the sound from this moment" };
    case "audio":
      return { title: "Saved without sound", detail: "Tap to try again" };
  }
};

const SaveLineRow = ({ line, word }: Props): ReactNode => {
  const palette = usePalette();
  const item = useRecord("mediaItems", line.mediaId);
  const id = item ? createSavedLineId(item, line.cue.text) : "";
  const savedLine = useRecord("savedLines", id);
  const task = useTask(getSaveLineTaskKey(id));
  const runSaveLine = useAction(saveLine);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const change = savedLine ? findSavedLineChange(savedLine, line, word) : null;

  if (savedLine && !change) {
    return (
      <>
        <ListRow
          title="Saved"
          detail="Tap to remove"
          trailing={<AppIcon name="bookmark" color="brand" />}
          onPress={() => setIsConfirmingDelete(true)}
        />
        {isConfirmingDelete && (
          <DeleteLineSheet
            lineId={id}
            onClose={() => setIsConfirmingDelete(false)}
          />
        )}
      </>
    );
  }
  return (
    <ListRow
      {...getSaveLabels(change, word)}
      disabled={task !== undefined}
      icon={task ? undefined : "bookmark-border"}
      trailing={task && <ActivityIndicator aria-hidden color={palette.brand} />}
      onPress={() => runSaveLine(line, word)}
    />
  );
};

export default SaveLineRow;
