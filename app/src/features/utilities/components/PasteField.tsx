import * as Clipboard from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../common/components/IconButton";
import {
  TextField,
  type TextFieldProps,
} from "../../../common/components/TextField";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";

/** A field for an address or similar text, with Paste while it is empty and Clear otherwise. */
export function PasteField(
  fieldProps: TextFieldProps & { onChangeText(text: string): void },
): ReactElement {
  const { t } = useTranslation();
  const { value, onChangeText } = fieldProps;
  const pasteAction = useAsyncAction(async () =>
    onChangeText(await Clipboard.getStringAsync()),
  );
  const button = value ? (
    <IconButton
      icon="close-circle"
      size={20}
      color="textSecondary"
      label={t("common.clear")}
      onPress={() => onChangeText("")}
    />
  ) : (
    <IconButton
      icon="content-paste"
      size={20}
      color="textSecondary"
      label={t("utilities.paste")}
      onPress={pasteAction.run}
    />
  );
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      trailing={button}
      {...fieldProps}
    />
  );
}
