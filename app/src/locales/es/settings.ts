import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Ajustes",
  defaults: "Preferencias",
  privacy: "Privacidad",
  storage: "Almacenamiento",
  rows: {
    theme: {
      label: "Tema",
      choices: { auto: "Auto", light: "Claro", dark: "Oscuro" },
    },
    defaultCompress: {
      label: "Compresión",
      hint: "Comprimir PDF empieza con este nivel.",
      choices: {
        light: "Ligera",
        recommended: "Recomendada",
        strong: "Fuerte",
      },
    },
    saveLocation: {
      label: "Guardar en",
      choices: { ask: "Preguntar", lastDirectory: "Última carpeta" },
      descriptions: {
        ask: "Elige una carpeta cada vez que guardes",
        lastDirectory: "Elige otra solo si esa no está disponible",
      },
    },
    language: {
      label: "Idioma",
      choices: { auto: "El del dispositivo", en: "English", es: "Español" },
    },
    remoteConsent: {
      label: "Envío de archivos",
      hint: "Solo PowerPoint a PDF y Cualquier archivo a PDF envían el archivo, a un servicio de conversión externo.",
      choices: { ask: "Preguntar", remembered: "No preguntar" },
    },
    adConsent: {
      label: "Anuncios",
      hint: "Sheaf no recoge datos personales y los anuncios nunca ven tus archivos.",
      choices: {
        nonPersonalized: "No personalizados",
        personalized: "Personalizados",
      },
    },
  },
  empty: "Vacío",
  clearHistory: "Borrar historial",
  clearHistoryTitle: "¿Borrar el historial?",
  clearHistoryMessage_one:
    "El resultado de Archivos se eliminará para siempre. Las copias que guardaste en el dispositivo se conservan.",
  clearHistoryMessage_other:
    "Los {{count, number}} resultados de Archivos se eliminarán para siempre. Las copias que guardaste en el dispositivo se conservan.",
  historyCleared: "Historial borrado",
  clearCache: "Vaciar caché",
  cacheCleared: "Caché vaciada",
};
