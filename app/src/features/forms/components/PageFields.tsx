import { getEllipsePath, getRectPath } from "@sheaf/common/editor/paths";
import type { Shape } from "@sheaf/common/editor/shapes";
import { isWidgetChecked } from "@sheaf/common/forms/fieldValues";
import { isToggleField } from "@sheaf/common/forms/FormField";
import type { FieldValue } from "@sheaf/common/forms/formValuePayload";
import {
  getFrameShapes,
  getMarkShape,
  isRoundWidget,
} from "@sheaf/common/forms/widgetShapes";
import { memo, type ReactElement } from "react";
import { Path } from "react-native-svg";
import { useAppTheme } from "../../../app/theme/theme";
import type { PageLayer } from "../../../common/pageCanvas/pageLayers";
import { LayerSvg } from "../../editor/objects/LayerSvg";
import { ShapeGraphic } from "../../editor/objects/ShapeGraphic";
import { useEditorState } from "../../editor/state/Editor";
import {
  useEditedValues,
  useEmptyFields,
  usePageTargets,
  useWidgetPreview,
} from "../hooks/useFieldState";
import {
  getFieldValue,
  hasVisibleContent,
  isRedrawn,
} from "../model/editedValues";
import type { FieldTarget } from "../model/fieldTargets";

const TINT_OPACITY = 0.11;
const REQUIRED_OUTLINE_WIDTH = 1;

interface EditedWidgetProps extends FieldTarget {
  value: FieldValue;
  /** While it is, the input shows the value instead. */
  isTypedIn: boolean;
}

function renderShapes(shapes: readonly Shape[]): ReactElement[] {
  return shapes.map((shape, index) => <ShapeGraphic key={index} {...shape} />);
}

function getWidgetsPath(targets: readonly FieldTarget[]): string {
  return targets
    .map(({ field, widget: { rect, style } }) =>
      isRoundWidget(field, style) ? getEllipsePath(rect) : getRectPath(rect),
    )
    .join("");
}

function WidgetText({
  value,
  isTypedIn,
  ...target
}: EditedWidgetProps): ReactElement[] {
  const preview = useWidgetPreview(target, value);
  return renderShapes(preview && !isTypedIn ? preview.shapes : []);
}

const EditedWidget = memo(function EditedWidget(
  props: EditedWidgetProps,
): ReactElement {
  const { field, widget, value } = props;
  const { style, rect } = widget;
  return (
    <>
      {(field.needsAppearance || hasVisibleContent(field)) &&
        renderShapes(getFrameShapes(field, style, rect))}
      {isToggleField(field) ? (
        isWidgetChecked(widget, value) && (
          <ShapeGraphic {...getMarkShape(style, rect)} />
        )
      ) : (
        <WidgetText {...props} />
      )}
    </>
  );
});

/** Draws the edited values of a page's fields, tints them all, and outlines the required ones that are empty. */
export const PageFields = memo(function PageFields({
  layer,
}: {
  layer: PageLayer;
}): ReactElement | null {
  const { colors } = useAppTheme();
  const targets = usePageTargets(layer.pageIndex);
  const values = useEditedValues();
  const emptyFields = useEmptyFields();
  const typedWidget = useEditorState(({ selection }) =>
    selection?.kind === "field" && selection.field.kind === "text"
      ? selection.widget
      : null,
  );
  if (targets.length === 0) return null;

  const editedTargets = targets.filter(({ field }) => isRedrawn(values, field));
  const missingTargets = targets.filter(
    ({ field }) => field.isRequired && emptyFields.includes(field),
  );
  return (
    <LayerSvg layer={layer}>
      {editedTargets.map(({ field, widget }) => (
        <EditedWidget
          key={widget.annotationIndex}
          field={field}
          widget={widget}
          value={getFieldValue(values, field)}
          isTypedIn={widget === typedWidget}
        />
      ))}
      <Path
        d={getWidgetsPath(targets)}
        fill={colors.primaryOnPaper}
        fillOpacity={TINT_OPACITY}
      />
      <Path
        d={getWidgetsPath(missingTargets)}
        fill="none"
        stroke={colors.guide}
        strokeWidth={REQUIRED_OUTLINE_WIDTH}
      />
    </LayerSvg>
  );
});
