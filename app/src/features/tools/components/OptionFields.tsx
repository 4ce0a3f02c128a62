import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import type { InputFile } from "@sheaf/common/model/files";
import type { OptionValues } from "@sheaf/common/model/job";
import type { OptionField } from "@sheaf/common/tools/OptionField";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ListCard } from "../../../common/components/Card";
import {
  FieldMessage,
  type FieldMessageProps,
} from "../../../common/components/FieldMessage";
import { translateError } from "../../../common/formatting/translateError";
import type { ToolForm } from "../hooks/useToolForm";
import { useToolStrings } from "../hooks/useToolStrings";
import { OptionControl } from "./OptionControl";

type Field = OptionField<OptionValues>;

interface OptionFieldsProps {
  tool: ToolDefinition;
  form: ToolForm;
  inputs: readonly InputFile[];
  /** Renders only these fields, so that a custom control can stand between two groups. */
  names?: readonly string[];
}

function isCardRow({ kind }: Field): boolean {
  return ["slider", "color", "switch"].includes(kind);
}

/** Puts consecutive card rows into one group, and every other field into its own. */
function groupFields(fields: readonly Field[]): [Field, ...Field[]][] {
  return groupConsecutive(
    fields,
    (previous, field) => isCardRow(previous) && isCardRow(field),
  );
}

export function getVisibleFields(
  tool: ToolDefinition,
  values: OptionValues,
  inputs: readonly InputFile[],
): Field[] {
  return tool.fields.filter(
    (field) => field.isVisible?.(values, inputs) ?? true,
  );
}

/** The options form that a ToolDefinition's `fields` describe. */
export function OptionFields({
  tool,
  form,
  inputs,
  names,
}: OptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const fieldStrings = useToolStrings()(tool.id).fields ?? {};
  const fields = getVisibleFields(tool, form.values, inputs).filter(
    ({ name }) => names?.includes(name) ?? true,
  );

  /** A field that is still blank has not been got wrong yet, so its issue is a hint. */
  function getIssueMessage({ name }: Field): FieldMessageProps {
    const issue = form.issues.find(({ optionName }) => optionName === name);
    if (!issue) return {};
    const { message } = translateError(t, issue);
    return form.isEdited(name) || form.values[name]
      ? { error: message }
      : { hint: message };
  }

  function renderControl(field: Field): ReactElement {
    const strings = fieldStrings[field.name] ?? { label: field.name };
    return (
      <OptionControl
        key={field.name}
        field={field}
        strings={strings}
        message={{ hint: strings.hint, ...getIssueMessage(field) }}
        inputs={inputs}
        value={form.values[field.name]}
        onChange={(value) => form.setValues({ [field.name]: value })}
      />
    );
  }

  function renderGroup(group: [Field, ...Field[]]): ReactElement {
    if (!isCardRow(group[0])) return renderControl(group[0]);
    return (
      <View key={group[0].name} style={styles.group}>
        <ListCard>{group.map(renderControl)}</ListCard>
        {group.map((field) => (
          <FieldMessage key={field.name} {...getIssueMessage(field)} />
        ))}
      </View>
    );
  }

  return <>{groupFields(fields).map(renderGroup)}</>;
}

const styles = StyleSheet.create({ group: { gap: 6 } });
