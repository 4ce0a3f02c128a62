import {
  findCheckBoxQuery,
  findTextTargetQuery,
  getPaperColorQuery,
  layoutTextQuery,
  listBlanksQuery,
  listMarkupAnnotationsQuery,
  renderEditedPageQuery,
} from "@sheaf/common/queries/editorQueries";
import { findCheckBox } from "../detection/findCheckBox";
import { findTextTarget } from "../detection/findTextTarget";
import { getPaperColor } from "../detection/getPaperColor";
import { listBlanks } from "../detection/listBlanks";
import {
  hideAnnotations,
  listMarkupAnnotations,
} from "../pdf/annotations/markupAnnotations";
import { eraseReplacedText } from "../pdf/eraseReplacedText";
import { redrawStaleFields } from "../pdf/getDisplayDocument";
import { getOpenDocument } from "../pdf/PdfDocument";
import { withDocument } from "../pdf/withDocument";
import { layoutText } from "../text/layoutText";
import { loadFonts } from "../text/loadFonts";
import { getTextPath } from "../text/textOutline";
import { bindQuery, type WorkerFunctions } from "../worker/bindings";
import { getFileBytes } from "../worker/fileCache";
import { writePagePreview } from "./documentQueries";

export const editorQueries: WorkerFunctions = {
  ...bindQuery(layoutTextQuery, async (_file, { text, ...options }) => {
    const layout = layoutText(text, await loadFonts(options, text), options);
    const { width, height, missingCharacters } = layout;
    return { path: getTextPath(layout), width, height, missingCharacters };
  }),

  ...bindQuery(findTextTargetQuery, async (file, tap, context) =>
    findTextTarget(await getOpenDocument(file, context), tap),
  ),

  ...bindQuery(listBlanksQuery, async (file, { pageIndex }, context) =>
    listBlanks(await getOpenDocument(file, context), pageIndex),
  ),

  ...bindQuery(findCheckBoxQuery, async (file, tap, context) =>
    findCheckBox(await getOpenDocument(file, context), tap),
  ),

  ...bindQuery(getPaperColorQuery, async (file, { pageIndex, rect }, context) =>
    getPaperColor(await getOpenDocument(file, context), pageIndex, rect),
  ),

  ...bindQuery(
    listMarkupAnnotationsQuery,
    async (file, { pageIndex }, context) =>
      listMarkupAnnotations(await getOpenDocument(file, context), pageIndex),
  ),

  ...bindQuery(renderEditedPageQuery, async (file, params, context) =>
    withDocument(
      await getFileBytes(file, context),
      file.password,
      async (document) => {
        await redrawStaleFields(document);
        hideAnnotations(
          document,
          params.pageIndex,
          params.deletedAnnotationIndexes,
        );
        eraseReplacedText(document, params.pageIndex, params.replacedRects);
        return writePagePreview(document, params, context);
      },
    ),
  ),
};
