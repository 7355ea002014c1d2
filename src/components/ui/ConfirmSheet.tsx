import type { ReactNode } from "react";

import AppText from "./AppText";
import BottomSheet from "./BottomSheet";
import Button from "./Button";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before an action. Confirming calls `onConfirm` and then `onClose`. */
const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onConfirm,
  onClose,
}: Props): ReactNode => {
  const handleConfirm = (): void => {
    onConfirm();
    onClose();
  };
  return (
    <BottomSheet title={title} layout="form" onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
};

export default ConfirmSheet;
