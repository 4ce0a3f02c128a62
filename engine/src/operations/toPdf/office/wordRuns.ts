const RUN_BOUNDARY = /(?=<w:r[ >])/;
const RUN_END = "</w:r>";
const RUN_START = /^<w:r(?: [^>]*[^/>])? ?>/;
const RUN_PROPERTIES = /<w:rPr>(.*)<\/w:rPr>/s;

function splitAtRuns(xml: string): string[] {
  return xml.split(RUN_BOUNDARY).flatMap((segment) => {
    const endIndex = segment.indexOf(RUN_END) + RUN_END.length;
    return [segment.slice(0, endIndex), segment.slice(endIndex)];
  });
}

function isRun(segment: string): boolean {
  return RUN_START.test(segment) && segment.endsWith(RUN_END);
}

/** Returns each complete run that holds no other run. One with a text box does. */
export function listRuns(xml: string): string[] {
  return splitAtRuns(xml).filter(isRun);
}

/** Rewrites the runs that `listRuns` returns. */
export function rewriteRuns(
  xml: string,
  rewriteRun: (run: string) => string,
): string {
  return splitAtRuns(xml)
    .map((segment) => (isRun(segment) ? rewriteRun(segment) : segment))
    .join("");
}

export function readRunProperties(run: string): string {
  return RUN_PROPERTIES.exec(run)?.[1] ?? "";
}

export function formatText(text: string): string {
  return `<w:t xml:space="preserve">${text}</w:t>`;
}

export function formatRun(content: string, properties = ""): string {
  return `<w:r><w:rPr>${properties}</w:rPr>${content}</w:r>`;
}

/** Returns XML that ends the current run, inserts `siblings` and resumes with `properties`. */
export function formatRunSplit(siblings: string, properties: string): string {
  return `</w:r>${siblings}<w:r><w:rPr>${properties}</w:rPr>`;
}
