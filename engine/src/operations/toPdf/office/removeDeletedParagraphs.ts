const PARAGRAPH_BOUNDARY = /(?=<w:p[ />])/;
const DELETED_MARK = /<w:del [^>]*\/>/;
const DELETED_RUNS = /<w:del [^>]*[^/>]>.*?<\/w:del>|<w:proofErr [^>]*>/gs;
const PROPERTIES_END = "</w:pPr>";

/** `segment` runs from a paragraph's start to the next one's, so the last paragraph of a cell never qualifies. */
function isDeletedWhole(segment: string): boolean {
  const propertiesEndIndex = segment.lastIndexOf(PROPERTIES_END);
  const properties = segment.slice(0, Math.max(propertiesEndIndex, 0));
  if (!DELETED_MARK.test(properties) || properties.includes("<w:sectPr"))
    return false;
  const content = segment.slice(propertiesEndIndex + PROPERTIES_END.length);
  return content.replace(DELETED_RUNS, "").trim() === "</w:p>";
}

/** The library merges a deleted paragraph with a hidden one after it, and then prints the list number. */
export function removeDeletedParagraphs(xml: string): string {
  if (!DELETED_MARK.test(xml)) return xml;
  return xml
    .split(PARAGRAPH_BOUNDARY)
    .filter((segment) => !isDeletedWhole(segment))
    .join("");
}
