import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { FieldMessage } from "../../../common/components/FieldMessage";
import { translateError } from "../../../common/formatting/translateError";
import { useToolStrings } from "../hooks/useToolStrings";
import type { ToolViewProps } from "../ToolView";
import { getVisibleFields } from "./OptionFields";

/** Run, with the reason why it is disabled when no field shows that reason. */
export function RunButton({
  tool,
  form,
  selection,
}: Pick<ToolViewProps, "tool" | "form" | "selection">): ReactElement {
  const { t } = useTranslation();
  const { runLabel = t("tool.run") } = useToolStrings()(tool.id);
  const fields = getVisibleFields(tool, form.values, selection.inputs);
  const issue = form.issues.find(
    ({ optionName }) => !fields.some(({ name }) => name === optionName),
  );
  const issueText = issue && translateError(t, issue).message;
  return (
    <>
      {selection.inputs.length < tool.minInputs && (
        <FieldMessage
          isCentered
          hint={t("errors.TOO_FEW_INPUTS.message", { minimum: tool.minInputs })}
        />
      )}
      {issue && (
        <FieldMessage
          isCentered
          hint={issueText}
          error={form.isEdited(issue.optionName) ? issueText : undefined}
        />
      )}
      <Button
        label={runLabel}
        isDisabled={!form.canRun || selection.pendingImport !== null}
        onPress={form.runTool}
      />
    </>
  );
}
