import { getValueText, isWidgetChecked } from "@sheaf/common/forms/fieldValues";
import { isToggleField, type FieldKind } from "@sheaf/common/forms/FormField";
import type { FieldValue } from "@sheaf/common/forms/formValuePayload";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type Role } from "react-native";
import { joinCaption } from "../../../common/formatting/useFormatters";
import type { PageOverlay } from "../../../common/pageCanvas/CanvasPage";
import { getOverlayRectStyle } from "../../../common/pageCanvas/placementStyles";
import { useEditor } from "../../editor/state/Editor";
import {
  useEditedValues,
  useFieldLabel,
  usePageTargets,
} from "../hooks/useFieldState";
import { getFieldValue } from "../model/editedValues";
import type { FieldTarget } from "../model/fieldTargets";
import { activateField } from "../state/handleFieldTap";

const ROLE_BY_KIND: Partial<Record<FieldKind, Role>> = {
  checkBox: "checkbox",
  radioGroup: "radio",
};

interface FieldMarkerProps extends FieldTarget {
  value: FieldValue;
  scale: number;
}

const FieldMarker = memo(function FieldMarker({
  value,
  scale,
  ...target
}: FieldMarkerProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const { field, widget } = target;
  const { label, caption } = useFieldLabel(target);
  const isToggle = isToggleField(field);
  return (
    <View
      accessible
      role={ROLE_BY_KIND[field.kind] ?? "button"}
      aria-label={joinCaption(
        label || field.name,
        caption,
        !isToggle && !field.isPassword && getValueText(field, value),
        field.isRequired && t("forms.required"),
      )}
      aria-checked={isToggle ? isWidgetChecked(widget, value) : undefined}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={() =>
        editor.enqueueTask(() => activateField(editor, target))
      }
      style={getOverlayRectStyle(widget.rect, scale)}
    />
  );
});

/** Lets a screen reader read and activate the fields of a page. */
export function FieldMarkers({
  pageIndex,
  scale,
}: PageOverlay): ReactElement[] {
  const values = useEditedValues();
  return usePageTargets(pageIndex).map((target) => (
    <FieldMarker
      key={target.widget.annotationIndex}
      value={getFieldValue(values, target.field)}
      scale={scale}
      {...target}
    />
  ));
}
