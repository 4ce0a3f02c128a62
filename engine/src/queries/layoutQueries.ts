import {
  findContentRectQuery,
  getMetadataQuery,
  previewLayoutQuery,
} from "@sheaf/common/queries/layoutQueries";
import { findContentRect } from "../operations/crop/findContentRect";
import { previewLayout } from "../operations/layout/previewLayout";
import { getMetadata } from "../operations/metadata/editMetadata";
import { getOpenDocument } from "../pdf/PdfDocument";
import { bindQuery, type WorkerFunctions } from "../worker/bindings";

export const layoutQueries: WorkerFunctions = {
  ...bindQuery(previewLayoutQuery, previewLayout),
  ...bindQuery(getMetadataQuery, getMetadata),
  ...bindQuery(findContentRectQuery, async (file, { pageIndex }, context) =>
    findContentRect(await getOpenDocument(file, context), pageIndex),
  ),
};
