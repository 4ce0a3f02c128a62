import { CHANGE_LABELS } from "@sheaf/common/compare/changeLabels";
import type { compare as english } from "../en/compare";

export const compare: typeof english = {
  title: "Comparar",
  comparing: "Buscando cambios",
  original: "Original",
  revised: "Revisado",
  swap: "Intercambiar original y revisado",
  saveReport: "Informe",
  position: "Cambio {{index, number}} de {{total, number}}",
  previousChange: "Cambio anterior",
  nextChange: "Cambio siguiente",
  kinds: CHANGE_LABELS.es,
  quotes: { original: "− {{text}}", revised: "+ {{text}}" },
  changeCount_one: "{{count, number}} cambio encontrado",
  changeCount_other: "{{count, number}} cambios encontrados",
  noChanges: "No hay diferencias",
  noChangesDetail:
    "«{{original}}» y «{{revised}}» tienen el mismo texto y sus páginas se ven igual.",
  chooseOthers: "Comparar otros archivos",
};
