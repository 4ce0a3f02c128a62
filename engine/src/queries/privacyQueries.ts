import { findHiddenDataQuery } from "@sheaf/common/tools/privacy/hiddenDataTool";
import {
  findRedactionsQuery,
  recognizeScansQuery,
} from "@sheaf/common/tools/privacy/redactTool";
import { findHiddenData } from "../operations/hiddenData/removeHiddenData";
import {
  createTargetFinder,
  getRedactionSource,
} from "../operations/redact/RedactionSource";
import { bindQuery, type WorkerFunctions } from "../worker/bindings";
import { searchTimeSlice } from "./searchText";

export const privacyQueries: WorkerFunctions = {
  ...bindQuery(findHiddenDataQuery, findHiddenData),

  ...bindQuery(findRedactionsQuery, async (file, params, context) => {
    const source = await getRedactionSource(file, context);
    // Cached, unless the worker was restarted since the user asked for OCR.
    await source.recognizeScans(params.recognizedPageIndexes, context);
    return searchTimeSlice(source, createTargetFinder(params.target), params);
  }),

  ...bindQuery(recognizeScansQuery, async (file, { pageIndexes }, context) => {
    const source = await getRedactionSource(file, context);
    await source.recognizeScans(pageIndexes, context);
    return null;
  }),
};
