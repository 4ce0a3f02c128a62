import { hasFormLock } from "@sheaf/common/editor/EditOp";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { IconButton } from "../../../common/components/IconButton";
import { joinCaption } from "../../../common/formatting/useFormatters";
import { Hint } from "../../editor/components/Hint";
import { FloatingPanel } from "../../editor/controls/FloatingBar";
import { useEditor, useEditorState } from "../../editor/state/Editor";
import {
  useEditedValues,
  useEmptyFields,
  useRemainingFields,
} from "../hooks/useFieldState";
import { findFieldIndex } from "../model/fieldTargets";
import { moveFocus, setFormLock } from "../state/fieldActions";
import { BarSummary } from "./BarSummary";

/** Shows the form's progress while no tool is active, and offers to lock it. */
export function FormBar(): ReactElement | null {
  const { t } = useTranslation();
  const editor = useEditor();
  const fields = useRemainingFields();
  const locksForm = useEditorState(({ history }) =>
    hasFormLock(history.objects),
  );
  const hasEdits = useEditorState(({ history }) => history.objects.length > 0);
  const lastEditedName = [...useEditedValues().keys()].at(-1);
  const emptyFields = useEmptyFields();
  if (!fields[0]) return null;

  const missingFields = emptyFields.filter(({ isRequired }) => isRequired);
  const lastEditedIndex = fields.findIndex(
    ({ name }) => name === lastEditedName,
  );
  const nextField =
    emptyFields.find(
      (field) => findFieldIndex(fields, field) > lastEditedIndex,
    ) ??
    missingFields[0] ??
    fields[0];
  const progress = t("forms.progress", {
    filledCount: fields.length - emptyFields.length,
    fieldCount: fields.length,
  });
  const count = missingFields.length;
  return (
    <>
      {!hasEdits && <Hint text={t("forms.hint")} />}
      <FloatingPanel isWide>
        <BarSummary
          title={joinCaption(
            progress,
            count > 0 && t("forms.missing", { count }),
          )}
          caption={t(locksForm ? "forms.locked" : "forms.unlocked")}
        />
        <IconButton
          icon={locksForm ? "lock" : "lock-open-variant-outline"}
          label={t("forms.lock")}
          isChecked={locksForm}
          onPress={() => setFormLock(editor, !locksForm)}
        />
        <Button
          isCompact
          variant="text"
          label={t(lastEditedName ? "forms.continue" : "forms.start")}
          onPress={() => moveFocus(editor, nextField, 0)}
        />
      </FloatingPanel>
    </>
  );
}
