import type { TableOptions } from "@sheaf/common/tools/fromPdf/documentTools";
import type { TableReport } from "@sheaf/common/tools/fromPdf/extractionReport";
import { strToU8 } from "fflate";
import Papa from "papaparse";
import type { TableRow } from "../../../structure/DocumentModel";
import { getCellText } from "../../../structure/spans";
import type { OperationInputs } from "../../../worker/bindings";
import type { OperationContext } from "../../../worker/OperationContext";
import { formatOrdinal } from "../formatOrdinal";
import { groupTables, readTables, stackRows } from "./readTables";

/** Text that a spreadsheet would evaluate. A signed amount or a lone dash is harmless. */
const FORMULA = /^(?![-+] ?\p{Sc}?[\d.,]+ ?[%\p{Sc}]?$|-$)[-+=@＝＋－＠]/u;
const NON_ASCII = /[^\n\r -~]/;
/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";

function formatCsv(rows: readonly TableRow[]): string {
  const texts = rows.map((row) =>
    row.map((cell) => getCellText(cell).replace(/^−(?=\d)/, "-")),
  );
  const csv = `${Papa.unparse(texts, { escapeFormulae: FORMULA })}\r\n`;
  return NON_ASCII.test(csv) ? BYTE_ORDER_MARK + csv : csv;
}

export async function convertToCsv(
  [input]: OperationInputs,
  options: TableOptions,
  context: OperationContext,
): Promise<TableReport> {
  const { tables, report } = await readTables(input, options, context);
  const groups = groupTables(tables, options.separatesTables);
  for (const [index, group] of groups.entries()) {
    await context.writeOutput(strToU8(formatCsv(stackRows(group))), {
      extension: "csv",
      label: formatOrdinal(index, groups.length),
    });
  }
  return report;
}
