import type { fromPdf as english } from "../en/fromPdf";

export const fromPdf: typeof english = {
  preview: "Vista previa",
  text: "Texto",
  showMore: "Mostrar más",
  restInFile: "El resto está en el archivo.",
  tooLongToCopy: "Muy largo para copiar",
  previewFailed: "No se pudo cargar la vista previa.",
  picture: "Imagen",
  tableCount_one: "{{count, number}} tabla",
  tableCount_other: "{{count, number}} tablas",
  rowCount_one: "{{count, number}} fila",
  rowCount_other: "{{count, number}} filas",
  recognized_one: "Se leyó {{count, number}} página escaneada",
  recognized_other: "Se leyeron {{count, number}} páginas escaneadas",
  recognizedMessage: "Comprueba los nombres y las cifras con el original.",
  doubtful_one: "La página {{pages}} era difícil de leer",
  doubtful_other: "Las páginas {{pages}} eran difíciles de leer",
  doubtfulMessage: "Puede que falten palabras o haya errores.",
  damaged_one: "Se omitió la página {{pages}}",
  damaged_other: "Se omitieron las páginas {{pages}}",
  damagedMessage: "El archivo está dañado ahí. Prueba antes Reparar PDF.",
};
