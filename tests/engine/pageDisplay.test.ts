import { renderPageQuery } from "@sheaf/common/queries/documentQueries";
import { PDFBool, PDFName, PDFString } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import { findPixelBounds } from "../support/pixels";
import { renderPreview } from "../support/renderPreview";

async function findInkBounds({ app, importFile }, bytes) {
  const file = await importFile(bytes);
  const image = await renderPreview(app, renderPageQuery, file, {
    pageIndex: 0,
    pixelWidth: 300,
  });

  return findPixelBounds(image, ([red]) => red < 128);
}

/** Shows `text` at 40 points in a CID font that the file names but does not embed. */
function createCjkPdf(text, BaseFont, Encoding, ordering) {
  return createPdf((document) => {
    const { context } = document;
    const page = document.addPage([300, 100]);
    const descendant = {
      Type: "Font",
      Subtype: "CIDFontType0",
      BaseFont,
      CIDSystemInfo: {
        Registry: PDFString.of("Adobe"),
        Ordering: PDFString.of(ordering),
        Supplement: 2,
      },
      FontDescriptor: { Type: "FontDescriptor", FontName: BaseFont, Flags: 6 },
    };
    page.node.setFontDictionary(
      PDFName.of("F1"),
      context.register(
        context.obj({
          Type: "Font",
          Subtype: "Type0",
          BaseFont,
          Encoding,
          DescendantFonts: [descendant],
        }),
      ),
    );
    const codes = Buffer.from(text, "utf16le").swap16().toString("hex");
    page.node.addContentStream(
      context.register(
        context.stream(`BT /F1 40 Tf 20 30 Td <${codes}> Tj ET`),
      ),
    );
  });
}

for (const [language, ...font] of [
  ["Chinese", "测试文档", "STSong-Light", "UniGB-UCS2-H", "GB1"],
  ["Korean", "한국문서", "HYSMyeongJo-Medium", "UniKS-UCS2-H", "Korea1"],
]) {
  test(`${language} text in a font that is not embedded is drawn`, async ({
    app,
    importFile,
  }) => {
    const ink = await findInkBounds(
      { app, importFile },
      await createCjkPdf(...font),
    );

    expect(ink?.w).toBeGreaterThan(140);
  });
}

test("a field that was filled without a new appearance shows its value", async ({
  app,
  importFile,
}) => {
  const bytes = await createPdf((document) => {
    const form = document.getForm();
    const field = form.createTextField("name");
    field.addToPage(document.addPage([300, 100]), {
      x: 20,
      y: 20,
      borderWidth: 0,
    });
    field.acroField.setValue(PDFString.of("Zofia Nowak"));
    form.markFieldAsClean(field.ref);
    form.acroForm.dict.set(PDFName.of("NeedAppearances"), PDFBool.True);
  });

  const ink = await findInkBounds({ app, importFile }, bytes);

  expect(ink?.w).toBeGreaterThan(50);
});
