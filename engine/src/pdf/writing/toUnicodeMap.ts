import { chunkItems } from "@sheaf/common/collections/chunkItems";

const MAX_BLOCK_ENTRY_COUNT = 100;

/** Returns a 16-bit value as four hexadecimal digits. */
export function formatCode(code: number): string {
  return code.toString(16).padStart(4, "0");
}

/** Returns the CMap that maps each character code to `texts[code]`. */
export function createToUnicodeMap(texts: readonly string[]): string {
  const entries = texts.map((text, code) => {
    const codeUnits = text
      .split("")
      .map((unit) => formatCode(unit.charCodeAt(0)));
    return `<${formatCode(code)}> <${codeUnits.join("")}>`;
  });
  const blocks = chunkItems(entries, MAX_BLOCK_ENTRY_COUNT)
    .map(
      (block) =>
        `${block.length} beginbfchar\n${block.join("\n")}\nendbfchar\n`,
    )
    .join("");
  return `/CIDInit /ProcSet findresource begin
12 dict begin
begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def
/CMapType 2 def
1 begincodespacerange
<0000> <ffff>
endcodespacerange
${blocks}endcmap
CMapName currentdict /CMap defineresource pop
end
end`;
}
