import { createRequire } from "node:module";

// The package's ES module build lacks the file extension that Node 20 needs.
const PptxGenJS = createRequire(import.meta.url)("pptxgenjs");

/** Returns a .pptx file with one slide per title. */
export async function createPresentation(...titles) {
  const presentation = new PptxGenJS();
  for (const title of titles)
    presentation.addSlide().addText(title, { x: 1, y: 1, w: 8, h: 1 });
  return {
    name: "Review.pptx",
    bytes: await presentation.write({ outputType: "nodebuffer" }),
  };
}
