import type { Change } from "./Comparison";

/** By language. The screen and the PDF report name a change alike. */
export const CHANGE_LABELS = {
  en: {
    textAdded: "Text added",
    textRemoved: "Text removed",
    textReplaced: "Text replaced",
    pageAdded: "Page added",
    pageRemoved: "Page removed",
    visual: "Looks different",
  },
  es: {
    textAdded: "Texto añadido",
    textRemoved: "Texto eliminado",
    textReplaced: "Texto sustituido",
    pageAdded: "Página añadida",
    pageRemoved: "Página eliminada",
    visual: "Se ve distinto",
  },
} satisfies Record<string, Record<Change["kind"], string>>;
