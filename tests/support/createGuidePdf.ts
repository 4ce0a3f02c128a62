import { PDFHexString, PDFName, PDFString } from "pdf-lib";
import { createPdf } from "./createPdf";

/** The centres of the links on the first page, in displayed points. */
export const LINK_POINTS = {
  internal: { x: 150, y: 182 },
  web: { x: 150, y: 282 },
};

/** Returns 12 Letter pages. A bookmark and a link on the first page lead to the middle of page 9. */
export function createGuidePdf({
  url = "https://example.com/tides",
  isOutlineCyclic = false,
} = {}) {
  return createPdf((document, font) => {
    const { context } = document;
    const pages = Array.from({ length: 12 }, (_, index) => {
      const page = document.addPage([612, 792]);
      const text =
        index % 4 === 1 ? "The Café opens at noon." : "High water is at six.";
      page.drawText(text, { x: 72, y: 400, size: 24, font });
      return page;
    });
    const Dest = [pages[8].ref, "XYZ", 0, 500, 0];
    const addLink = (y, target) =>
      pages[0].node.addAnnot(
        context.register(
          context.obj({
            Subtype: "Link",
            Rect: [100, y, 200, y + 20],
            ...target,
          }),
        ),
      );
    addLink(600, { Dest });
    addLink(500, { A: { S: "URI", URI: PDFString.of(url) } });

    const item = context.nextRef();
    const Title = PDFHexString.fromText("Équinoxes");
    context.assign(
      item,
      context.obj({ Title, Dest, Next: isOutlineCyclic ? item : undefined }),
    );
    document.catalog.set(
      PDFName.of("Outlines"),
      context.register(context.obj({ First: item, Last: item })),
    );
  });
}
