import type { files as english } from "../en/files";

export const files: typeof english = {
  title: "Archivos",
  search: "Buscar archivos",
  today: "Hoy",
  yesterday: "Ayer",
  older: "Anteriores",
  olderCount_one: "{{count}} resultado sin guardar",
  olderCount_other: "{{count}} resultados sin guardar",
  emptyTitle: "Aquí verás tus resultados.",
  emptyMessage:
    "Se quedan en este dispositivo, listos para compartir o volver a usar.",
  browseTools: "Ver herramientas",
  noMatchTitle: "Ningún archivo coincide",
  noMatchMessage:
    "Prueba con parte del nombre del archivo o con el de la herramienta.",
  save: "Guardar en el dispositivo",
  saveShort: "Guardar",
  saveZip: "Guardar todo como ZIP",
  saveEach: "Guardar",
  saved_one: "Guardado como «{{fileName}}»",
  saved_other: "{{count, number}} archivos guardados",
  deleted: "Se eliminó «{{fileName}}»",
  openInViewer: "Abrir en el visor",
  runAnotherTool: "Usar otra herramienta",
  rename: "Renombrar",
  renameFile: "Renombrar {{fileName}}",
  fileName: "Nombre del archivo",
  moreActions: "Más acciones para {{fileName}}",
};
