import type { jobs as english } from "../en/jobs";

export const jobs: typeof english = {
  steps: {
    reading: "Leyendo",
    uploading: "Enviando el archivo",
    processing: "Procesando",
    writing: "Guardando el resultado",
  },
  pagePosition: "Página {{current, number}} de {{total, number}}",
  filePosition: "Archivo {{current}} de {{total}}",
  continueAnyway: "Continuar igualmente",
  useTool: "Usar {{toolName}}",
  alreadyActive:
    "Hay otra tarea abierta. Vuelve atrás para terminarla primero.",
  goBack: "Volver",
  filesReady: "{{count, number}} archivos listos",
  totalSize: "{{size}} en total",
};
