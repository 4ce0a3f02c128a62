import type { FormField } from "@sheaf/common/forms/FormField";
import type { TextInputProps } from "react-native";

const EMAIL_LABEL = /\be-?mail\b|correo electr/i;

/** A label never selects a keypad without letters, since a wrong guess would block the answer. */
export function getInputTraits(
  field: FormField,
  label: string,
): TextInputProps {
  if (field.isPassword)
    return { secureTextEntry: true, autoCapitalize: "none" };
  if (field.format === "phone")
    return { keyboardType: "phone-pad", autoComplete: "tel" };
  if (field.format !== null) return { keyboardType: "numbers-and-punctuation" };
  if (EMAIL_LABEL.test(label)) {
    return {
      keyboardType: "email-address",
      autoComplete: "email",
      autoCapitalize: "none",
    };
  }
  return { autoCapitalize: field.isComb ? "characters" : "sentences" };
}
