import { zlibSync } from "fflate";

const FREE_GENERATION = 65_535;
/** The sum of the /W widths: type, offset and generation. */
const STREAM_ROW_BYTES = 7;

export type XrefEntry = { objectNumber: number } & (
  | { kind: "free" }
  | { kind: "inUse"; offset: number; generation: number }
  | { kind: "compressed"; streamNumber: number; memberIndex: number }
);

interface Subsection {
  firstNumber: number;
  entries: XrefEntry[];
}

/** Groups entries into runs of consecutive object numbers. */
function groupSubsections(entries: readonly XrefEntry[]): Subsection[] {
  const subsections: Subsection[] = [];
  const sortedEntries = [...entries].sort(
    (first, second) => first.objectNumber - second.objectNumber,
  );
  for (const entry of sortedEntries) {
    const last = subsections.at(-1);
    if (last && last.firstNumber + last.entries.length === entry.objectNumber)
      last.entries.push(entry);
    else
      subsections.push({ firstNumber: entry.objectNumber, entries: [entry] });
  }
  return subsections;
}

function getFields(entry: XrefEntry): [type: number, number, number] {
  if (entry.kind === "free") return [0, 0, FREE_GENERATION];
  if (entry.kind === "inUse") return [1, entry.offset, entry.generation];
  return [2, entry.streamNumber, entry.memberIndex];
}

function formatTableRow(entry: XrefEntry): string {
  const [, offset, generation] = getFields(entry);
  const keyword = entry.kind === "free" ? "f" : "n";
  return `${String(offset).padStart(10, "0")} ${String(generation).padStart(5, "0")} ${keyword} \n`;
}

function formatRange({ firstNumber, entries }: Subsection): string {
  return `${firstNumber} ${entries.length}`;
}

export function formatXrefTable(entries: readonly XrefEntry[]): string {
  const subsections = groupSubsections(entries).map(
    (subsection) =>
      `${formatRange(subsection)}\n${subsection.entries.map(formatTableRow).join("")}`,
  );
  return `xref\n${subsections.join("")}`;
}

/** Returns the dictionary entries and the data of a cross-reference stream. */
export function formatXrefStream(xrefEntries: readonly XrefEntry[]): {
  entries: string;
  data: Uint8Array;
} {
  const subsections = groupSubsections(xrefEntries);
  const rows = new DataView(
    new ArrayBuffer(xrefEntries.length * STREAM_ROW_BYTES),
  );
  subsections
    .flatMap((subsection) => subsection.entries)
    .forEach((entry, index) => {
      const [type, second, third] = getFields(entry);
      rows.setUint8(index * STREAM_ROW_BYTES, type);
      rows.setUint32(index * STREAM_ROW_BYTES + 1, second);
      rows.setUint16(index * STREAM_ROW_BYTES + 5, third);
    });
  const ranges = subsections.map(formatRange).join(" ");
  return {
    entries: `/Type/XRef/W[1 4 2]/Index[${ranges}]/Filter/FlateDecode`,
    data: zlibSync(new Uint8Array(rows.buffer), { level: 1 }),
  };
}
