const VML_TAG = /<(\/?)v:\w+(?:"[^"]*"|'[^']*'|[^"'>])*>/g;
const HIDDEN_STYLE = /\sstyle=["'][^"]*visibility\s*:\s*hidden/i;

/** The library prints a hidden VML shape. A group or a text box can hold further shapes. */
export function removeHiddenShapes(xml: string): string {
  let visibleXml = "";
  let visibleStartIndex = 0;
  let hiddenDepth = 0;
  for (const { 0: tag, 1: isEndTag, index } of xml.matchAll(VML_TAG)) {
    if (hiddenDepth === 0) {
      if (!HIDDEN_STYLE.test(tag)) continue;
      visibleXml += xml.slice(visibleStartIndex, index);
    }
    if (!tag.endsWith("/>")) hiddenDepth += isEndTag ? -1 : 1;
    visibleStartIndex = index + tag.length;
  }
  return visibleXml + xml.slice(visibleStartIndex);
}
