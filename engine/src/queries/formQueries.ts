import { isToggleField } from "@sheaf/common/forms/FormField";
import {
  getFieldLabelsQuery,
  getFormQuery,
  previewFieldQuery,
} from "@sheaf/common/queries/formQueries";
import { describeFields } from "../forms/describeFields";
import { labelWidgets } from "../forms/labelWidgets";
import { previewWidget } from "../forms/previewWidget";
import { hasForm } from "../pdf/forms/hasForm";
import { isXfaOnly, readFields } from "../pdf/forms/readFields";
import { openPdfObjects } from "../pdf/objects/openPdfObjects";
import { getOpenDocument } from "../pdf/PdfDocument";
import { readPageText } from "../pdf/text/readPageText";
import { bindQuery, type WorkerFunctions } from "../worker/bindings";
import { cachePerFile } from "../worker/fileCache";

const getForm = cachePerFile(async (file, context) => {
  // Loading the object model would delay the first page of every other document.
  if (!hasForm(await getOpenDocument(file, context)))
    return { fields: [], isXfaOnly: false };
  const pdf = await openPdfObjects(file, context);
  const fields = readFields(pdf);
  return { fields, isXfaOnly: isXfaOnly(pdf, fields) };
});

export const formQueries: WorkerFunctions = {
  ...bindQuery(getFormQuery, async (file, _params, context) => {
    const form = await getForm(file, context);
    return { ...form, fields: describeFields(form.fields) };
  }),

  ...bindQuery(getFieldLabelsQuery, async (file, { pageIndex }, context) => {
    const { fields } = await getForm(file, context);
    const document = await getOpenDocument(file, context);
    return labelWidgets(fields, pageIndex, readPageText(document, pageIndex));
  }),

  ...bindQuery(
    previewFieldQuery,
    async (file, { fieldName, value }, context) => {
      const { fields } = await getForm(file, context);
      const field = fields.find(({ name }) => name === fieldName);
      if (!field || isToggleField(field)) return [];
      return Promise.all(
        field.widgets
          .filter(({ isVisible }) => isVisible)
          .map((widget) => previewWidget({ ...field, value }, widget)),
      );
    },
  ),
};
