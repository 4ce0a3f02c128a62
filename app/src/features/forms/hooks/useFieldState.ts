import type { FormField } from "@sheaf/common/forms/FormField";
import type { FieldValue } from "@sheaf/common/forms/formValuePayload";
import {
  getFieldLabelsQuery,
  previewFieldQuery,
  type WidgetLabel,
  type WidgetPreview,
} from "@sheaf/common/queries/formQueries";
import { useMemo } from "react";
import { useCachedQuery } from "../../editor/hooks/useCachedQuery";
import { useEditorState } from "../../editor/state/Editor";
import {
  getEditedValues,
  getFieldValue,
  type EditedValues,
} from "../model/editedValues";
import { listPageTargets, type FieldTarget } from "../model/fieldTargets";
import { listEmptyFields } from "../model/listEmptyFields";
import { listRemainingFields } from "../model/listRemainingFields";

/** The fields that can still be filled, in reading order. */
export function useRemainingFields(): readonly FormField[] {
  const fields = useEditorState((state) => state.fields);
  const objects = useEditorState(({ history }) => history.objects);
  return useMemo(() => listRemainingFields(fields, objects), [fields, objects]);
}

export function usePageTargets(pageIndex: number): FieldTarget[] {
  const fields = useRemainingFields();
  return useMemo(() => listPageTargets(fields, pageIndex), [fields, pageIndex]);
}

export function useEditedValues(): EditedValues {
  const objects = useEditorState(({ history }) => history.objects);
  return useMemo(() => getEditedValues(objects), [objects]);
}

export function useFieldValue(field: FormField): FieldValue {
  return getFieldValue(useEditedValues(), field);
}

export function useFieldLabel({ widget }: FieldTarget): WidgetLabel {
  const { pageIndex, annotationIndex } = widget;
  const labels = useCachedQuery(getFieldLabelsQuery, { pageIndex });
  return labels?.[annotationIndex] ?? { label: "", caption: null };
}

/** Returns the preview of `value`, or of this widget's previous value while that loads. */
export function useWidgetPreview(
  { field, widget }: FieldTarget,
  value: FieldValue,
): WidgetPreview | undefined {
  const params = { fieldName: field.name, value };
  return useCachedQuery(previewFieldQuery, params)?.find(
    ({ pageIndex, annotationIndex }) =>
      pageIndex === widget.pageIndex &&
      annotationIndex === widget.annotationIndex,
  );
}

/** In reading order. */
export function useEmptyFields(): FormField[] {
  const fields = useRemainingFields();
  const objects = useEditorState(({ history }) => history.objects);
  return useMemo(() => listEmptyFields(fields, objects), [fields, objects]);
}
