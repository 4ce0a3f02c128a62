import {
  findTrimmedBoxQuery,
  getMetadataQuery,
  previewLayoutQuery,
} from "@sheaf/common/queries/layoutQueries";
import { findTrimmedBox } from "../operations/crop/findTrimmedBox";
import { previewLayout } from "../operations/layout/previewLayout";
import { getMetadata } from "../operations/metadata/editMetadata";
import { getOpenDocument } from "../pdf/PdfDocument";
import { bindQuery, type WorkerFunctions } from "../worker/bindings";

export const layoutQueries: WorkerFunctions = {
  ...bindQuery(previewLayoutQuery, previewLayout),
  ...bindQuery(getMetadataQuery, getMetadata),
  ...bindQuery(
    findTrimmedBoxQuery,
    async (file, { pageIndex, padding }, context) =>
      findTrimmedBox(await getOpenDocument(file, context), pageIndex, padding),
  ),
};
