import { createPdf } from "./createPdf";

export const NAME = { searchTerms: ["ada lovelace"] };

export function createLetter(text, decorate?) {
  return createPdf(async (document) => {
    const page = document.addPage([400, 400]);
    page.drawText(text, { x: 50, y: 300, size: 14, lineHeight: 16 });
    await decorate?.(document, page);
  });
}

export function createPages(pageTexts) {
  return createPdf((document) => {
    for (const text of pageTexts)
      document.addPage().drawText(text, { x: 50, y: 300, size: 14 });
  });
}
