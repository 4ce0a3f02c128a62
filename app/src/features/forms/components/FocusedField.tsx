import { isChoiceField } from "@sheaf/common/forms/FormField";
import type { ReactElement } from "react";
import { Outline } from "../../editor/selection/Outline";
import type { FieldSelection } from "../../editor/state/editorStore";
import { FieldInput } from "./FieldInput";
import { FieldOptionsSheet } from "./FieldOptionsSheet";

/** What the focused field shows over the pages. */
export function FocusedField(selection: FieldSelection): ReactElement {
  const { field, widget } = selection;
  const frame = { page: widget.pageIndex + 1, rect: widget.rect };
  return (
    <>
      {field.kind === "text" && <FieldInput {...selection} />}
      {isChoiceField(field) && <FieldOptionsSheet {...selection} />}
      <Outline
        variant="selected"
        getFrame={() => {
          "worklet";
          return frame;
        }}
      />
    </>
  );
}
