import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/src/theme/metrics";

import type { EditorPartProps } from "./editorPartProps";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";

type Props = Pick<EditorPartProps, "onCommand"> & {
  canUndo: boolean;
  canRedo: boolean;
  canSave: boolean;
  isSaving: boolean;
  onSave: () => void;
};

const HeaderActions = ({
  canUndo,
  canRedo,
  canSave,
  isSaving,
  onCommand,
  onSave,
}: Props): ReactNode => (
  <>
    <IconButton
      icon="undo"
      label="Undo"
      disabled={!canUndo}
      onPress={() => onCommand({ type: "undo" })}
    />
    <IconButton
      icon="redo"
      label="Redo"
      disabled={!canRedo}
      onPress={() => onCommand({ type: "redo" })}
    />
    <Button
      label="Save"
      disabled={!canSave}
      isBusy={isSaving}
      onPress={onSave}
      style={styles.save}
    />
  </>
);

const styles = StyleSheet.create({
  save: { minHeight: MIN_TOUCH_SIZE, marginHorizontal: SPACING.xs },
});

export default HeaderActions;
