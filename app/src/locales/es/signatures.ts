import type { signatures as english } from "../en/signatures";

export const signatures: typeof english = {
  new: "Nueva firma",
  method: "Cómo firmar",
  kinds: {
    drawn: { action: "Dibujar", name: "Firma dibujada" },
    typed: { action: "Escribir", name: "Firma escrita" },
    uploaded: { action: "Subir", name: "Firma de una foto" },
  },
  ink: "Tinta",
  drawingArea: "Panel de firma",
  drawHint: "Firma aquí con el dedo",
  undoStroke: "Deshacer el último trazo",
  nameLabel: "Tu nombre o tus iniciales",
  namePlaceholder: "Tu nombre",
  style: "Caligrafía",
  fonts: { dancingScript: "Fluida", greatVibes: "Formal", caveat: "Informal" },
  uploadHint:
    "Firma en un papel liso y hazle una foto. Solo se conserva la tinta.",
  sources: { camera: "Cámara", photos: "Fotos", documents: "Archivos" },
  tracing: "Quitando el papel…",
  addToPage: "Añadir a la página",
  keptOnDevice: "Queda guardada en este dispositivo",
  add: "Añadir {{name}}",
  date: "Fecha",
  everyPage: "Repetir en todas las páginas",
  saved: "Firmas guardadas",
  savedCount: "{{savedCount}} de {{maximum}}",
  savedHint:
    "Eliminar una no cambia los documentos ni los borradores que la usan.",
  emptyTitle: "No hay firmas guardadas",
  emptyMessage:
    "Crea una con Firmar PDF y se guardará aquí para la próxima vez.",
  delete: "Eliminar {{name}}",
  storeFailed: "No se pudieron guardar tus firmas. Libera espacio.",
  deleted: "Firma eliminada",
  replaceTitle: "¿Cuál quieres sustituir?",
  replaceHint: "Puedes guardar {{maximum}} firmas en este dispositivo.",
  replace: "Sustituir",
  useOnce: "Usar una vez sin guardar",
};
