import { type ReactNode, useState } from "react";
import type { z } from "zod";

import { getUserMessage } from "@/src/domain/errors";

import BottomSheet from "./BottomSheet";
import Button from "./Button";
import ConfirmSheet from "./ConfirmSheet";
import TextField from "./TextField";

type Props = {
  title: string;
  label: string;
  initialValue?: string;
  /** Validates the text. Its first issue is shown beside the field. */
  schema: z.ZodType<string>;
  submitLabel?: string;
  /** The sheet closes when this resolves. A rejection is shown beside the field and keeps the text. */
  onSubmit: (value: string) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for one line of text, such as a name. */
const TextPromptSheet = ({
  title,
  label,
  initialValue = "",
  schema,
  submitLabel = "Save",
  onSubmit,
  onClose,
}: Props): ReactNode => {
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const changeText = (newText: string): void => {
    setText(newText);
    setErrorMessage(null);
  };

  const submitText = (): void => {
    if (isSubmitting) return;
    const result = schema.safeParse(text);
    if (!result.success) return setErrorMessage(result.error.issues[0].message);
    setIsSubmitting(true);
    onSubmit(result.data).then(onClose, (error: unknown) => {
      setErrorMessage(getUserMessage(error));
      setIsSubmitting(false);
    });
  };

  return (
    <>
      <BottomSheet
        title={title}
        layout="form"
        onClose={
          text === initialValue ? onClose : () => setIsConfirmingDiscard(true)
        }
      >
        <TextField
          label={label}
          // The field is uncontrolled because the sheet's portal delivers props one render late,
          // which would move the caret.
          defaultValue={initialValue}
          error={errorMessage}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          onChangeText={changeText}
          onSubmitEditing={submitText}
        />
        <Button
          label={submitLabel}
          isBusy={isSubmitting}
          onPress={submitText}
        />
      </BottomSheet>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard changes?"
          message="What you typed hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
};

export default TextPromptSheet;
