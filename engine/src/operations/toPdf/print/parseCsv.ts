import { findMostFrequent } from "@sheaf/common/collections/findMostFrequent";
import { ToolError } from "@sheaf/common/errors/ToolError";
import Papa from "papaparse";

/** In order of precedence: a file with tabs or semicolons may have decimal commas too. */
const DELIMITERS = ["\t", ";", ",", "|"];
const DEFAULT_DELIMITER = ",";
/** Excel's way of declaring the delimiter. */
const DELIMITER_DECLARATION = /^"?sep=(.)"?$/im;
const DECIMAL_COMMA_NUMBER = /^[-+]?\d[\d.\s]*,\d+\s?[%\p{Sc}]?$/u;
const COMMA_OR_SEMICOLON = /[,;]/;
const SAMPLE_ROW_COUNT = 200;
const MAX_TITLE_ROW_COUNT = 10;

export interface CsvTable {
  /** The text of the rows above the header. */
  titleLines: string[];
  /** The header, then the records. All have the same length. */
  rows: string[][];
}

/** Returns the most common length above 1, and how many rows have it. */
function findTypicalLength(rows: readonly string[][]): {
  length: number;
  rowCount: number;
} {
  const typical = findMostFrequent(
    rows.filter((row) => row.length > 1),
    (row) => row.length,
  );
  return { length: typical?.item.length ?? 1, rowCount: typical?.count ?? 0 };
}

/** A spreadsheet that separates with semicolons writes none, and no quotes, for one column. */
function hasOnlyDecimalCommas(text: string): boolean {
  const [header = "", ...lines] = text.split("\n", SAMPLE_ROW_COUNT);
  return (
    !COMMA_OR_SEMICOLON.test(header) &&
    lines.every(
      (line) =>
        !COMMA_OR_SEMICOLON.test(line) || DECIMAL_COMMA_NUMBER.test(line),
    )
  );
}

/** People type `a, "b, c"`, but Papa Parse takes a quote after a space for text. */
function trimQuotedCells(text: string, delimiter: string): string {
  if (!text.includes(' "') || !DELIMITERS.includes(delimiter)) return text;
  const boundary = `[${delimiter}\\n]`;
  // Matching every quoted cell skips the delimiters inside it.
  const quotedCell = new RegExp(
    `(^|${boundary}) *((?:"[^"]*")+) *(?=${boundary}|$)`,
    "g",
  );
  return text.replace(quotedCell, "$1$2");
}

// Papa Parse's own guess fails on a two-column table under a title row.
function detectDelimiter(text: string): string {
  let best = { delimiter: DEFAULT_DELIMITER, rowCount: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(trimQuotedCells(text, delimiter), {
      delimiter,
      preview: SAMPLE_ROW_COUNT,
      skipEmptyLines: true,
    });
    const { rowCount } = findTypicalLength(data);
    if (rowCount > best.rowCount && rowCount > data.length / 3)
      best = { delimiter, rowCount };
  }
  return best.delimiter === "," && hasOnlyDecimalCommas(text)
    ? ";"
    : best.delimiter;
}

function parseRows(source: string): string[][] {
  const declaration = DELIMITER_DECLARATION.exec(source.split("\n", 1).join());
  const body = source.slice(declaration?.[0].length);
  const delimiter = declaration?.[1] ?? detectDelimiter(body);
  const text = trimQuotedCells(body, delimiter);
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
  });
  const [error] = errors;
  if (error) {
    const line = text.slice(0, error.index).split("\n").length;
    throw new ToolError("CSV_MALFORMED", `${error.code} at line ${line}`, {
      line,
    });
  }
  return data;
}

function trimEmptyCells(row: string[]): string[] {
  while (row.at(-1)?.trim() === "") row.pop();
  return row;
}

/** Every cell stays text, exactly as typed. Empty rows are dropped. */
export function parseCsv(source: string): CsvTable {
  const rows = parseRows(source)
    .map(trimEmptyCells)
    .filter((row) => row.length > 0);
  if (rows.length === 0)
    throw new ToolError("NOTHING_TO_PRINT", "every CSV cell is empty");

  const typicalLength = findTypicalLength(rows).length;
  const headerIndex = rows
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .findIndex((row) => row.length > typicalLength / 2);
  const titleRows = rows.splice(0, headerIndex);
  const length = rows.reduce((max, row) => Math.max(max, row.length), 0);
  return {
    titleLines: titleRows.map((row) => row.join(" ").trim()),
    rows: rows.map((row) =>
      Array.from({ length }, (_, columnIndex) => row[columnIndex] ?? ""),
    ),
  };
}
