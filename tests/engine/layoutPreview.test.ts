import { previewLayoutQuery } from "@sheaf/common/queries/layoutQueries";
import { expectWithinOnePoint, RED } from "../support/editOps";
import { encryptPdf } from "../support/encryptPdf";
import { test } from "../support/engineTest";
import { createMixedGeometryPdf } from "../support/layoutFixtures";
import { findPixelBounds, isRed } from "../support/pixels";
import { renderPdfPage } from "../support/readPdf";
import { renderPreview } from "../support/renderPreview";

const password = "secret";
const input = await encryptPdf(
  await createMixedGeometryPdf({ hasRedBox: true }),
  password,
);

for (const [toolId, options] of [
  [
    "page-numbers",
    {
      color: RED,
      fontSize: 60,
      position: "bottomLeft",
      startNumber: 99,
      template: "{page} of {total}",
    },
  ],
  [
    "watermark",
    {
      color: RED,
      opacity: 1,
      text: "HI",
      angle: 0,
      size: 0.5,
      position: "bottomRight",
    },
  ],
  ["n-up", { pagesPerSheet: 2 }],
]) {
  test(`the preview of ${toolId} matches page 2 of its output`, async ({
    app,
    importFile,
    runTool,
  }) => {
    const file = await importFile(input, password);
    const { bytes } = await runTool(toolId, [input], options, { password });

    const preview = await renderPreview(app, previewLayoutQuery, file, {
      toolId,
      options,
      locale: "en",
      pageIndex: 1,
      maxSidePixels: 600,
    });

    const outputPage = await renderPdfPage(bytes, { pageNumber: 2, password });
    expectWithinOnePoint(
      findPixelBounds(preview, isRed),
      findPixelBounds(outputPage, isRed),
    );
  });
}
