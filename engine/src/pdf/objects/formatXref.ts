import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { deflateQuickly } from "../../bytes/zlib";
import { ENTRY_TYPES, type CrossReference } from "../syntax/crossReferences";
import {
  CROSS_REFERENCE_WIDTHS,
  FREE_ENTRY,
  packCrossReferences,
} from "../syntax/packCrossReferences";

export type XrefEntry = { objectNumber: number } & (
  | { kind: "free" }
  | { kind: "inUse"; offset: number; generation: number }
  | { kind: "compressed"; streamNumber: number; memberIndex: number }
);

type Subsection = [XrefEntry, ...XrefEntry[]];

/** Groups entries into runs of consecutive object numbers. */
function groupSubsections(entries: readonly XrefEntry[]): Subsection[] {
  return groupConsecutive(
    [...entries].sort(
      (first, second) => first.objectNumber - second.objectNumber,
    ),
    (previous, entry) => entry.objectNumber === previous.objectNumber + 1,
  );
}

function toCrossReference(entry: XrefEntry): CrossReference {
  if (entry.kind === "free") return FREE_ENTRY;
  return entry.kind === "inUse"
    ? [ENTRY_TYPES.uncompressed, entry.offset, entry.generation]
    : [ENTRY_TYPES.compressed, entry.streamNumber, entry.memberIndex];
}

function formatTableRow(entry: XrefEntry): string {
  const [, offset, generation] = toCrossReference(entry);
  const keyword = entry.kind === "free" ? "f" : "n";
  return `${String(offset).padStart(10, "0")} ${String(generation).padStart(5, "0")} ${keyword} \n`;
}

function formatRange(subsection: Subsection): string {
  return `${subsection[0].objectNumber} ${subsection.length}`;
}

export function formatXrefTable(entries: readonly XrefEntry[]): string {
  const subsections = groupSubsections(entries).map(
    (subsection) =>
      `${formatRange(subsection)}\n${subsection.map(formatTableRow).join("")}`,
  );
  return `xref\n${subsections.join("")}`;
}

/** Returns the dictionary entries and the data of a cross-reference stream. */
export function formatXrefStream(xrefEntries: readonly XrefEntry[]): {
  entries: string;
  data: Uint8Array;
} {
  const subsections = groupSubsections(xrefEntries);
  const rows = packCrossReferences(subsections.flat().map(toCrossReference));
  const widths = CROSS_REFERENCE_WIDTHS.join(" ");
  const ranges = subsections.map(formatRange).join(" ");
  return {
    entries: `/Type/XRef/W[${widths}]/Index[${ranges}]/Filter/FlateDecode`,
    data: deflateQuickly(rows),
  };
}
