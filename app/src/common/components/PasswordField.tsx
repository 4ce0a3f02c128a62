import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? "eye-off-outline" : "eye-outline"}
      label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
      color="textSecondary"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={revealButton}
      {...fieldProps}
    />
  );
}
