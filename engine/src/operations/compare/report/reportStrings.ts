import { CHANGE_LABELS } from "@sheaf/common/compare/changeLabels";

const english = {
  title: "Comparison report",
  original: "Original",
  revised: "Revised",
  noChanges: "No differences found",
  noPage: "no matching page",
  formatChangeCount: (count: number): string =>
    count === 1 ? "1 change" : `${count} changes`,
  formatOmittedCount: (count: number): string =>
    `${count} more are marked on the pages that follow.`,
  formatPage: (pageIndex: number): string => `page ${pageIndex + 1}`,
  kinds: CHANGE_LABELS.en,
};

export type ReportStrings = typeof english;

const spanish: ReportStrings = {
  title: "Informe de comparación",
  original: "Original",
  revised: "Revisado",
  noChanges: "No hay diferencias",
  noPage: "sin página equivalente",
  formatChangeCount: (count) => (count === 1 ? "1 cambio" : `${count} cambios`),
  formatOmittedCount: (count) => `Hay ${count} más en las páginas siguientes.`,
  formatPage: (pageIndex) => `página ${pageIndex + 1}`,
  kinds: CHANGE_LABELS.es,
};

export function getReportStrings(locale: string): ReportStrings {
  return locale.startsWith("es") ? spanish : english;
}
