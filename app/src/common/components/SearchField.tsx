import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

interface SearchFieldProps extends TextFieldProps {
  onChangeText(text: string): void;
  /** When defined, a Cancel button follows the field. */
  onCancel?(): void;
}

export function SearchField({
  onCancel,
  ...fieldProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearText = (): void => fieldProps.onChangeText("");

  function cancelSearch(): void {
    Keyboard.dismiss();
    clearText();
    onCancel?.();
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          isPill
          isLabelHidden
          role="searchbox"
          placeholder={fieldProps.label}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          leading={<Icon name="magnify" color="textSecondary" />}
          trailing={
            fieldProps.value ? (
              <IconButton
                icon="close-circle"
                size={20}
                color="textSecondary"
                label={t("common.clear")}
                onPress={clearText}
              />
            ) : null
          }
          style={styles.input}
          {...fieldProps}
        />
      </View>
      {onCancel && (
        <Button
          isCompact
          variant="text"
          label={t("common.cancel")}
          onPress={cancelSearch}
          style={styles.cancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  field: { flex: 1 },
  input: { paddingRight: 0 },
  cancel: { paddingRight: 0 },
});
