/** Captures the instruction, and the runs of the result up to the next field character. */
const LINK_FIELD =
  /(<w:instrText[^>]*>\s*HYPERLINK\b(?:(?!<w:fldChar).)*<w:fldChar [^>]*"separate"[^>]*\/>\s*<\/w:r>)((?:\s*<w:proofErr [^>]*>|\s*<w:r[ >](?:(?!<w:r[ >]|<w:fldChar).)*?<\/w:r>)+)/gs;
const SIMPLE_LINK_FIELD =
  /<w:fldSimple [^>]*w:instr="(\s*HYPERLINK\b[^"]*)"[^>/]*>((?:(?!<w:fldSimple).)*?)<\/w:fldSimple>/gs;
const ADDRESS = /HYPERLINK\s+"?([^\s"\\][^"]*?)(?:"|\s*$|\s+\\)/;
const BOOKMARK = /\\l\s+"([^"]*)"/;

/** No bookmark's name has a colon, so an anchor can carry a URL without a relationship. */
export function isUrlAnchor(anchor: string): boolean {
  return anchor.includes(":");
}

function formatLink(instructionXml: string, runs: string): string {
  const instruction = instructionXml
    .replace(/<[^>]*>/g, "")
    .replaceAll("&quot;", '"');
  const anchor = [ADDRESS, BOOKMARK]
    .flatMap((pattern) => pattern.exec(instruction)?.[1] ?? [])
    .join("#");
  return `<w:hyperlink w:anchor="${anchor}">${runs}</w:hyperlink>`;
}

/** The library reports a w:hyperlink element, but not a HYPERLINK field. */
export function convertLinkFields(xml: string): string {
  return xml
    .replace(
      LINK_FIELD,
      (_field, instruction: string, runs: string) =>
        instruction + formatLink(instruction, runs),
    )
    .replace(SIMPLE_LINK_FIELD, (_field, instruction: string, runs: string) =>
      formatLink(instruction, runs),
    );
}
