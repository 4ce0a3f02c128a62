import { getPathPolylines } from "@sheaf/common/editor/parsePath";
import { getBoundingRect } from "@sheaf/common/geometry/rects";
import { layoutTextQuery } from "@sheaf/common/queries/editorQueries";
import {
  degrees,
  PDFName,
  PDFNumber,
  popGraphicsState,
  pushGraphicsState,
  scale,
} from "pdf-lib";
import { createPdf } from "../support/createPdf";
import {
  createEditOp,
  createRedPicture,
  expectWithinOnePoint,
  findRedRect,
  RED,
} from "../support/editOps";
import { test } from "../support/engineTest";

const RECT = { x: 20, y: 30, w: 80, h: 40 };
const DIAGONAL = [
  { x: 22, y: 32 },
  { x: 98, y: 68 },
];
/** Only its top-left quarter is painted, which shows a flip or a turn. */
const PICTURE = createRedPicture("corner.png", 160, 80, (context) =>
  context.fillRect(0, 0, 80, 40),
);

function cropAndRotate(page, angle) {
  page.setCropBox(15, 25, 150, 120);
  page.setRotation(degrees(angle));
}

const PAGE_VARIANTS = [
  ...[0, 90, 180, -90].map((angle) => (page) => cropAndRotate(page, angle)),
  (page) => {
    cropAndRotate(page, 90);
    page.node.set(PDFName.of("UserUnit"), PDFNumber.of(1.5));
  },
  (page) =>
    page.pushOperators(
      popGraphicsState(),
      scale(2, 2),
      pushGraphicsState(),
      scale(1, 3),
    ),
];

function createVariantsPdf() {
  return createPdf((document) =>
    PAGE_VARIANTS.forEach((modifyPage) =>
      modifyPage(document.addPage([200, 160])),
    ),
  );
}

async function expectOnEveryVariant(runTool, type, payload, expectedRect) {
  const editOps = PAGE_VARIANTS.map((_, index) =>
    createEditOp(type, RECT, { color: RED, ...payload }, index + 1),
  );
  const { bytes } = await runTool(
    "edit",
    [await createVariantsPdf(), PICTURE],
    { editOps },
  );

  for (const { page } of editOps)
    expectWithinOnePoint(
      await findRedRect(bytes, { pageNumber: page }),
      expectedRect,
    );
}

const CASES = [
  [
    "a picture",
    "image",
    { attachmentName: PICTURE.name },
    { ...RECT, w: 40, h: 20 },
  ],
  [
    "a turned picture",
    "image",
    { attachmentName: PICTURE.name, rotation: 90 },
    { x: 60, y: 10, w: 20, h: 40 },
  ],
  ["a pen stroke", "ink", { points: DIAGONAL, strokeWidth: 4 }, RECT],
  ["a highlight", "highlight", {}, RECT],
  [
    "a freehand highlight",
    "highlight",
    { points: DIAGONAL, strokeWidth: 4 },
    RECT,
  ],
  [
    "an underline",
    "highlight",
    { style: "underline" },
    { ...RECT, y: 67.2, h: 2.8 },
  ],
  ["a white-out", "whiteout", {}, RECT],
  ["a tick", "check", {}, { x: 44.4, y: 36, w: 31.2, h: 28 }],
];

test.describe("on rotated, cropped, UserUnit and unbalanced pages", () => {
  for (const [name, type, payload, expectedRect] of CASES) {
    test(`${name} lands within 1 point`, ({ runTool }) =>
      expectOnEveryVariant(runTool, type, payload, expectedRect));
  }

  test("wrapped text lands within 1 point of its preview", async ({
    app,
    importFile,
    runTool,
  }) => {
    const payload = {
      text: "Zażółć gęślą jaźń",
      fontFamily: "serif",
      fontSize: 15,
      align: "right",
    };
    const file = await importFile(await createVariantsPdf());
    const { path } = await app.engine.runQuery(layoutTextQuery, file, {
      ...payload,
      boxWidth: RECT.w,
    });
    const bounds = getBoundingRect(getPathPolylines(path).flat());

    await expectOnEveryVariant(runTool, "text", payload, {
      ...bounds,
      x: bounds.x + RECT.x,
      y: bounds.y + RECT.y,
    });
  });
});
