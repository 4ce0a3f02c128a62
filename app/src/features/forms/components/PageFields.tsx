import { hasFormLock } from "@sheaf/common/editor/EditOp";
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
import { intersectRects } from "@sheaf/common/geometry/rects";
import { memo, type ReactElement, type ReactNode } from "react";
import { Path } from "react-native-svg";
import { useAppTheme } from "../../../app/theme/theme";
import type { PageLayer } from "../../../common/pageCanvas/pageLayers";
import { isDrawnOnPage } from "../../editor/model/EditorObject";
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
import { listPageTargets, type FieldTarget } from "../model/fieldTargets";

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

const WidgetValue = memo(function WidgetValue(
  props: EditedWidgetProps,
): ReactElement | null {
  const { field, widget, value } = props;
  if (!isToggleField(field)) return <WidgetText {...props} />;
  return isWidgetChecked(widget, value) ? (
    <ShapeGraphic {...getMarkShape(widget.style, widget.rect)} />
  ) : null;
});

const WidgetFrame = memo(function WidgetFrame({
  field,
  widget,
}: FieldTarget): ReactElement[] {
  const isShown = field.needsAppearance || hasVisibleContent(field);
  return renderShapes(
    isShown ? getFrameShapes(field, widget.style, widget.rect) : [],
  );
});

/** Draws the edited values of a page's fields, tints them all, and outlines the required ones that are empty. `children` lie above them. */
export function PageFields({
  layer,
  children,
}: {
  layer: PageLayer;
  children: ReactNode;
}): ReactElement {
  const { colors } = useAppTheme();
  const targets = usePageTargets(layer.pageIndex);
  const values = useEditedValues();
  const emptyFields = useEmptyFields();
  const typedWidget = useEditorState(({ selection }) =>
    selection?.kind === "field" && selection.field.kind === "text"
      ? selection.widget
      : null,
  );
  const fields = useEditorState((state) => state.fields);
  const objects = useEditorState(({ history }) => history.objects);

  // A white-out removes only the part of a value that it covers, so removed widgets are drawn too.
  const allTargets = listPageTargets(fields, layer.pageIndex);
  const editedTargets = allTargets.filter(({ field }) =>
    isRedrawn(values, field),
  );
  const missingTargets = targets.filter(
    ({ field }) =>
      field.isRequired && emptyFields.some(({ name }) => name === field.name),
  );
  // Readers draw the value of a remaining field above the page.
  const whiteouts = objects.filter(
    (object) =>
      object.type === "whiteout" && isDrawnOnPage(object, layer.pageIndex),
  );
  const raisedTargets = editedTargets.filter(
    ({ widget }) =>
      whiteouts.some(({ rect }) => intersectRects(rect, widget.rect)) &&
      targets.some((target) => target.widget === widget) &&
      !hasFormLock(objects),
  );
  const renderValue = ({ field, widget }: FieldTarget): ReactElement => (
    <WidgetValue
      key={widget.annotationIndex}
      field={field}
      widget={widget}
      value={getFieldValue(values, field)}
      isTypedIn={widget === typedWidget}
    />
  );
  return (
    <>
      {allTargets.length > 0 && (
        <LayerSvg layer={layer}>
          {editedTargets.map((target) => (
            <WidgetFrame key={target.widget.annotationIndex} {...target} />
          ))}
          {editedTargets
            .filter((target) => !raisedTargets.includes(target))
            .map(renderValue)}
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
      )}
      {children}
      {raisedTargets.length > 0 && (
        <LayerSvg layer={layer}>{raisedTargets.map(renderValue)}</LayerSvg>
      )}
    </>
  );
}
