import { useState, type ReactElement } from "react";
import { Portal } from "react-native-paper";
import { DialogPanel } from "./Dialog";
import { PasswordField } from "./PasswordField";
import { TextField, type TextFieldProps } from "./TextField";

interface PromptDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  field: TextFieldProps;
  initialText?: string;
  isPassword?: boolean;
  isBusy?: boolean;
  /** Returns the reason why `text` cannot be submitted, if any. */
  findError?(text: string): string | undefined;
  onSubmit(text: string): void;
  onClose(): void;
}

/** A dialog that asks for one line of text. */
export function PromptDialog(props: PromptDialogProps): ReactElement {
  // A Portal updates one render late, which moves the caret of an input controlled from outside it.
  return (
    <Portal>
      <PromptPanel {...props} />
    </Portal>
  );
}

function PromptPanel({
  confirmLabel,
  field,
  initialText = "",
  isPassword,
  isBusy,
  findError,
  onSubmit,
  ...dialogProps
}: PromptDialogProps): ReactElement {
  const [text, setText] = useState(initialText);
  const Field = isPassword ? PasswordField : TextField;
  const isBlank = (isPassword ? text : text.trim()) === "";
  const error = isBlank ? undefined : findError?.(text);
  const isDisabled = isBlank || error !== undefined;

  function submitText(): void {
    if (!isDisabled && !isBusy) onSubmit(text);
  }

  return (
    <DialogPanel
      confirmButton={{
        label: confirmLabel,
        isDisabled,
        isBusy,
        onPress: submitText,
      }}
      {...dialogProps}
    >
      <Field
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
        {...field}
      />
    </DialogPanel>
  );
}
