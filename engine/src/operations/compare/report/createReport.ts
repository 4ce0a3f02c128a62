import { PdfDict } from "@libpdf/core";
import {
  groupAreasByPage,
  mapVersions,
  VERSIONS,
  type Comparison,
  type Versions,
} from "@sheaf/common/compare/Comparison";
import type { InputInfo } from "@sheaf/common/model/files";
import { concatBytes } from "../../../bytes/concatBytes";
import { loadWithAppearances } from "../../../pdf/annotations/loadWithAppearances";
import { removeAnnotations } from "../../../pdf/annotations/removeAnnotations";
import { assemblePages } from "../../../pdf/assembly/assemblePages";
import { openSource } from "../../../pdf/assembly/openSource";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import { FileSerializer } from "../../../pdf/syntax/FileSerializer";
import { PdfTextWriter } from "../../../pdf/writing/PdfTextWriter";
import type { OperationContext } from "../../../worker/OperationContext";
import { flattenDocument } from "../../layout/flattenDocument";
import { imposeSheets } from "../../layout/geometry/imposeSheets";
import { readLayoutPages } from "../../layout/PageLayout";
import { createHighlightStates, createPairSheet } from "./createPairSheet";
import { createSummarySheets, listSummaryBlocks } from "./createSummarySheets";
import { getReportStrings } from "./reportStrings";

const KEPT_CATALOG_KEYS = ["Type", "Pages", "OCProperties"];

/** Returns one document with the pages of `pairs` in order, protected like the inputs. */
async function combinePages(
  pairs: Comparison["pagePairs"],
  files: Versions<InputInfo>,
  context: OperationContext,
): Promise<ObjectModel> {
  const sources = {
    original: await openSource(files.original, context),
    revised: await openSource(files.revised, context),
  };
  const mainVersion =
    VERSIONS.find((version) => files[version].password) ??
    (files.original.encrypted ? "original" : "revised");
  const mainSource = sources[mainVersion];
  const pairPages = pairs.flatMap((pair) =>
    VERSIONS.flatMap(
      (version) => sources[version].pages[pair[version] ?? -1] ?? [],
    ),
  );
  // A document needs a page to load. `imposeSheets` drops one that no sheet shows.
  const pages = (
    pairPages.length > 0 ? pairPages : mainSource.pages.slice(0, 1)
  ).map((page) => ({ page }));
  const chunks = new FileSerializer(
    assemblePages({ pages, mainSource, keepsAttachments: false }),
  ).generateChunks();
  return loadWithAppearances(
    concatBytes([...chunks]),
    files[mainVersion].password,
  );
}

/** Leaves only what the pages display. */
async function removeInteractivity(pdf: ObjectModel): Promise<void> {
  await flattenDocument(pdf);
  for (const key of [...pdf.getCatalog().keys()])
    if (!KEPT_CATALOG_KEYS.includes(key.value)) pdf.getCatalog().delete(key);
  removeAnnotations(pdf, () => true);
  pdf.trailer.delete("Info");
}

/** Returns a list of the changes, followed by each changed pair of pages side by side. */
export async function createReport(
  { changes, pagePairs }: Comparison,
  files: Versions<InputInfo>,
  context: OperationContext,
): Promise<ObjectModel> {
  const strings = getReportStrings(context.locale);
  const areas = mapVersions((version) => groupAreasByPage(changes, version));
  const changedPairs = pagePairs.filter((pair) =>
    VERSIONS.some((version) => areas[version].has(pair[version] ?? -1)),
  );
  const pdf = await combinePages(changedPairs, files, context);
  await removeInteractivity(pdf);

  const writer = new PdfTextWriter(pdf);
  const sheets = await createSummarySheets(
    listSummaryBlocks(changes, files, strings),
    writer,
  );
  const remainingPages = readLayoutPages(pdf);
  for (const pair of changedPairs) {
    const halves = mapVersions((version) => {
      const pageIndex = pair[version];
      if (pageIndex === null)
        return {
          caption: `${strings[version]}: ${strings.noPage}`,
          highlights: [],
        };
      return {
        caption: `${strings[version]}, ${strings.formatPage(pageIndex)}`,
        page: remainingPages.shift(),
        highlights: (areas[version].get(pageIndex) ?? []).map(
          ({ rect }) => rect,
        ),
      };
    });
    sheets.push(await createPairSheet(halves, writer));
  }
  writer.embedFonts();
  imposeSheets(pdf, sheets, {
    Font: PdfDict.of(writer.fontResources),
    ExtGState: createHighlightStates(),
  });
  return pdf;
}
