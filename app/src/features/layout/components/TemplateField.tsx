import { toToken, type TokenName } from "@sheaf/common/layout/templates";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../common/components/Chip";
import { TextField } from "../../../common/components/TextField";
import { translateError } from "../../../common/formatting/translateError";
import type { ToolForm } from "../../tools/hooks/useToolForm";

interface TemplateFieldProps {
  form: ToolForm;
  optionName: string;
  label: string;
  tokenNames: readonly TokenName[];
}

/** A text field with chips that insert tokens such as `{page}` at the caret. */
export function TemplateField({
  form,
  optionName,
  label,
  tokenNames,
}: TemplateFieldProps): ReactElement {
  const { t } = useTranslation();
  const caretIndex = useRef(Infinity);
  const text = String(form.values[optionName]);
  const issue = form.issues.find(
    (candidate) => candidate.optionName === optionName,
  );

  function insertToken(name: TokenName): void {
    const index = caretIndex.current;
    const token = toToken(name);
    caretIndex.current += token.length;
    form.setValues({
      [optionName]: text.slice(0, index) + token + text.slice(index),
    });
  }

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={text}
        autoCorrect={false}
        error={issue && translateError(t, issue).message}
        onChangeText={(value) => form.setValues({ [optionName]: value })}
        onSelectionChange={({ nativeEvent }) =>
          (caretIndex.current = nativeEvent.selection.end)
        }
      />
      <View style={styles.tokens}>
        {tokenNames.map((name) => (
          <Chip
            key={name}
            icon="plus"
            label={t(`layout.tokens.${name}`)}
            onPress={() => insertToken(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  tokens: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
