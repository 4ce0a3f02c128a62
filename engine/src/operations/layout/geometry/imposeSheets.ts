import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfStream,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import { getRectToRectMatrix } from "@sheaf/common/geometry/createMatrix";
import { multiplyMatrices, type Matrix } from "@sheaf/common/geometry/matrix";
import {
  getPdfToDisplayMatrix,
  toDisplayedRect,
} from "@sheaf/common/geometry/pageTransform";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { strToU8 } from "fflate";
import { readAnnotations } from "../../../pdf/annotations/readAnnotations";
import { clearDict, getChild } from "../../../pdf/content/objectGraph";
import { createFormXObject } from "../../../pdf/objects/createFormXObject";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import {
  getContentStreams,
  readPageContent,
} from "../../../pdf/objects/PageContentWriter";
import {
  createNumberArray,
  findInherited,
  getResolver,
  pickEntries,
} from "../../../pdf/objects/readObjects";
import { INHERITED_PAGE_KEYS } from "../../../pdf/pageDefaults";
import { transformOperators } from "../../../pdf/writing/operators";
import type { LayoutPage } from "../PageLayout";
import { movePageObjects, type PageMove } from "./movePageObjects";

/** They describe the old pages. */
const OBSOLETE_CATALOG_KEYS = [
  "MarkInfo",
  "PageLabels",
  "PageLayout",
  "StructTreeRoot",
  "Threads",
];

export interface Sheet {
  size: Size;
  /** Each rect is in the sheet's displayed points. */
  placements: { page: LayoutPage; rect: Rect }[];
  /** Drawn over the pages, in displayed points. */
  overlayOperators: string;
}

function registerPageForm(
  pdf: ObjectModel,
  { dict: page, geometry }: LayoutPage,
): PdfRef {
  const [stream, ...otherStreams] = getContentStreams(pdf, page);
  // A single stream is reused without decoding it.
  const onlyStream = otherStreams.length === 0 ? stream : undefined;
  const form = createFormXObject(
    onlyStream?.data ?? readPageContent(pdf, page),
    geometry.cropBox,
    {
      Resources: findInherited(pdf, page, "Resources") ?? new PdfDict(),
    },
  );
  const filterEntries = onlyStream
    ? pickEntries(onlyStream, ["Filter", "DecodeParms"])
    : [];
  for (const [key, value] of [
    ...filterEntries,
    ...pickEntries(page, ["Group"]),
  ])
    form.set(key, value);
  return pdf.register(form);
}

function registerSheet(
  pdf: ObjectModel,
  sheet: Sheet,
  overlayResources: Record<string, PdfObject>,
  moves: Map<PdfDict, PageMove>,
): PdfRef {
  const { width, height } = sheet.size;
  const displayToPdf: Matrix = [1, 0, 0, -1, 0, height];
  const [forms, annotations] = [new PdfDict(), new PdfArray()];
  const sheetDict = PdfDict.of({
    Type: PdfName.Page,
    MediaBox: createNumberArray([0, 0, width, height]),
    Resources: PdfDict.of({ ...overlayResources, XObject: forms }),
    Annots: annotations,
  });
  const targetRef = pdf.register(sheetDict);

  const pageOperators = sheet.placements.map(({ page, rect }, index) => {
    const { dict, geometry } = page;
    const pageRect = toDisplayedRect(geometry.cropBox, geometry);
    const matrix = [
      getPdfToDisplayMatrix(geometry),
      getRectToRectMatrix(pageRect, rect),
      displayToPdf,
    ].reduce(multiplyMatrices);
    moves.set(dict, { matrix, targetRef, cropBox: geometry.cropBox });
    forms.set(`Page${index}`, registerPageForm(pdf, page));
    annotations.push(...(dict.getArray("Annots", getResolver(pdf)) ?? []));
    for (const annotation of readAnnotations(pdf, dict))
      annotation.set("P", targetRef);
    return transformOperators(matrix, `/Page${index} Do\n`);
  });
  const content =
    pageOperators.join("") +
    transformOperators(displayToPdf, sheet.overlayOperators);
  sheetDict.set(
    "Contents",
    pdf.register(new PdfStream([], strToU8(content, true))),
  );
  return targetRef;
}

/** A bookmark's /SE would keep the whole tag tree in the file. */
function detachBookmarksFromTags(pdf: ObjectModel): void {
  const items = new Set([getChild(pdf, pdf.getCatalog(), "Outlines")]);
  for (const item of items) {
    item?.delete("SE");
    items.add(getChild(pdf, item, "First")).add(getChild(pdf, item, "Next"));
  }
}

/**
 * Replaces all pages with `sheets`, which show them as vector forms. Links and
 * bookmarks follow. Flatten first, since an appearance cannot turn with its page.
 */
export function imposeSheets(
  pdf: ObjectModel,
  sheets: readonly Sheet[],
  overlayResources: Record<string, PdfObject> = {},
): void {
  const oldPages = pdf.getPages();
  const moves = new Map<PdfDict, PageMove>();
  const sheetRefs = sheets.map((sheet) =>
    registerSheet(pdf, sheet, overlayResources, moves),
  );
  movePageObjects(pdf, moves);

  pdf.replacePages(sheetRefs);
  // A remaining reference to an old page must not keep a second copy of its content.
  for (const { dict } of oldPages) clearDict(dict);

  const catalog = pdf.getCatalog();
  for (const key of INHERITED_PAGE_KEYS)
    catalog.getDict("Pages", getResolver(pdf))?.delete(key);
  for (const key of OBSOLETE_CATALOG_KEYS) catalog.delete(key);
  detachBookmarksFromTags(pdf);
}
