import { MILLIMETRES_PER_INCH } from "@sheaf/common/geometry/lengthUnits";
import type { OptionValues } from "@sheaf/common/model/job";
import type { ReactElement } from "react";
import type { ToolViewProps } from "../../tools/ToolView";
import { LayoutScreen } from "./LayoutScreen";

function convertLength(length: unknown, targetUnit: unknown): number {
  return targetUnit === "in"
    ? Number((Number(length) / MILLIMETRES_PER_INCH).toFixed(2))
    : Math.round(Number(length) * MILLIMETRES_PER_INCH);
}

/** A change of unit converts the custom size instead of reinterpreting it. */
export function ResizeScreen({ form, ...props }: ToolViewProps): ReactElement {
  function setValues(changes: OptionValues): void {
    const { unit = form.values.unit } = changes;
    if (unit === form.values.unit) return form.setValues(changes);
    form.setValues({
      unit,
      width: convertLength(form.values.width, unit),
      height: convertLength(form.values.height, unit),
    });
  }
  return <LayoutScreen {...props} form={{ ...form, setValues }} />;
}
