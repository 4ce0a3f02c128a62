import type { forms as english } from "../en/forms";

export const forms: typeof english = {
  hint: "Toca un campo sombreado para rellenarlo",
  noFields:
    "Este PDF no tiene campos rellenables. Complétalo con las herramientas Texto y Marcar.",
  openAnyway: "Abrir igualmente",
  progress: "{{filledCount, number}} de {{fieldCount, number}}",
  missing_one: "falta {{count, number}} obligatorio",
  missing_other: "faltan {{count, number}} obligatorios",
  start: "Empezar",
  continue: "Seguir",
  lock: "Bloquear el formulario al guardar",
  locked: "Quedará bloqueado",
  unlocked: "Se podrá editar",
  previous: "Campo anterior",
  next: "Campo siguiente",
  position: "{{position, number}} de {{fieldCount, number}}",
  required: "Obligatorio",
  toggle: "Marcar esta casilla",
  showOptions: "Ver las opciones",
  signHere: "Firmar aquí",
  search: "Buscar",
  searchOrType: "Busca o escribe tu respuesta",
  useCustomText: "Usar «{{text}}»",
  noOptions: "No hay opciones que mostrar.",
  moreOptions: "Busca para ver las demás opciones.",
};
