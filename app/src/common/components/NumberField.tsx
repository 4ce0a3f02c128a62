import { useState, type ReactElement } from "react";
import { parseDecimal } from "../formatting/parseDecimal";
import { TextField, type TextFieldProps } from "./TextField";

interface NumberFieldProps extends Omit<TextFieldProps, "value" | "onChange"> {
  /** NaN while the text is not a number. */
  value: number;
  isInteger?: boolean;
  onChange(value: number): void;
}

/** Keeps the text as typed ("1,", "") for as long as it stands for `value`. */
export function NumberField({
  value,
  isInteger,
  onChange,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const [typedText, setTypedText] = useState("");
  const formattedValue = Number.isNaN(value) ? "" : String(value);
  return (
    <TextField
      selectTextOnFocus
      inputMode={isInteger ? "numeric" : "decimal"}
      value={
        Object.is(parseDecimal(typedText), value) ? typedText : formattedValue
      }
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseDecimal(text));
      }}
      {...fieldProps}
    />
  );
}
