import type { pageCanvas as english } from "../en/pageCanvas";

export const pageCanvas: typeof english = {
  counter: "{{page}} / {{pageCount}}",
  currentPage: "Página {{page}} de {{pageCount}}",
  goToPage: "Ir a la página {{page}}",
  pageFailed: "Esta página está dañada y no se puede mostrar.",
};
