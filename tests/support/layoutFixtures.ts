import { PDFHexString, PDFString, rgb } from "pdf-lib";
import { setEntries } from "./createLinkedPdf";
import { createPdf } from "./createPdf";

/** Returns a PDF with one 400 x 600 page that `edit(page, document, helvetica)` fills. */
export function createSinglePagePdf(edit?) {
  return createPdf((document, font) => {
    const page = document.addPage([400, 600]);
    return edit?.(page, document, font);
  });
}

export function setContent({ node, doc: { context } }, operators) {
  setEntries(node, { Contents: context.register(context.stream(operators)) });
}

export function addAnnotation({ node, doc: { context } }, entries) {
  const ref = context.register(context.obj({ Type: "Annot", ...entries }));
  node.addAnnot(ref);
  return ref;
}

export function addSignatureField(page, document) {
  const V = {
    Type: "Sig",
    ByteRange: [0, 1, 2, 3],
    Contents: PDFHexString.of("00"),
  };
  const field = {
    Subtype: "Widget",
    FT: "Sig",
    T: PDFString.of("Signer"),
    Rect: [0, 0, 0, 0],
    V,
  };
  document.getForm().acroForm.addField(addAnnotation(page, field));
}

export function drawRedBox(page, x, y, width, height) {
  page.drawRectangle({ x, y, width, height, color: rgb(1, 0, 0) });
}

/**
 * Pages that are all displayed at 400 x 600 points. Each `redBox` is in PDF space,
 * and is displayed at x 100, y 100, 100 wide and 50 tall.
 */
const GEOMETRY_VARIANTS = [
  { entries: { MediaBox: [0, 0, 400, 600] }, redBox: [100, 450, 100, 50] },
  {
    entries: { MediaBox: [0, 0, 600, 400], Rotate: 90 },
    redBox: [100, 100, 50, 100],
  },
  {
    entries: { MediaBox: [-50, -50, 350, 550], Rotate: 180 },
    redBox: [150, 50, 100, 50],
  },
  {
    entries: {
      MediaBox: [0, 0, 900, 900],
      CropBox: [100, 200, 700, 600],
      Rotate: -90,
    },
    redBox: [550, 400, 50, 100],
  },
  {
    entries: { MediaBox: [0, 0, 200, 300], UserUnit: 2 },
    redBox: [50, 225, 50, 25],
  },
];

export const VARIANT_PAGE_NUMBERS = GEOMETRY_VARIANTS.map(
  (_, index) => index + 1,
);

/** Returns rotated, offset and scaled pages that all look the same. */
export function createMixedGeometryPdf({ hasRedBox }) {
  return createPdf((document) => {
    for (const { entries, redBox } of GEOMETRY_VARIANTS) {
      const page = document.addPage();
      setEntries(page.node, entries);
      if (hasRedBox) drawRedBox(page, ...redBox);
    }
  });
}
