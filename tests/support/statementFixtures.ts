import Papa from "papaparse";

export const HEADER = ["Date", "Details", "Paid out", "Paid in"];
export const FUEL = ["03/01", "Fuel", "40.00", ""];
export const REFUND = ["04/01", "Refund", "", "12.00"];
export const ROPE = ["05/01", "Rope", "8.50", ""];
export const PAINT = ["06/01", "Paint", "19.90", ""];

export async function convertToRows(runTool, pdf) {
  const { bytes } = await runTool("pdf-to-csv", [await pdf]);
  return Papa.parse(bytes.toString().trimEnd(), { delimiter: "," }).data;
}
