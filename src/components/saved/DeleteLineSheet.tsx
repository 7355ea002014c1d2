import type { ReactNode } from "react";

import { deleteSavedLine } from "@/src/actions/saved/deleteSavedLine";
import { useAction } from "@/src/hooks/useAction";

import ConfirmSheet from "../ui/ConfirmSheet";

type Props = { lineId: string; onClose: () => void };

const DeleteLineSheet = ({ lineId, onClose }: Props): ReactNode => {
  const deleteLine = useAction(deleteSavedLine);
  return (
    <ConfirmSheet
      title="Delete this saved line?"
      message="Its sound, picture and review progress go too. Cards you exported to Anki stay."
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => deleteLine(lineId)}
      onClose={onClose}
    />
  );
};

export default DeleteLineSheet;
