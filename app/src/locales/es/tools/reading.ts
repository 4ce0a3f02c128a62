import type { ToolStringsById } from "../../ToolStrings";

export const readingTools: ToolStringsById = {
  view: {
    shortName: "Leer",
    name: "Leer PDF",
    hint: "Abre un PDF para leerlo, buscar y copiar texto",
    keywords:
      "ver, visor, abrir, lector, mostrar, vista previa, buscar una palabra, copiar texto, marcadores, índice",
  },
  listen: {
    shortName: "Escuchar",
    name: "Escuchar PDF",
    hint: "Escucha un PDF leído en voz alta",
    keywords:
      "leer en voz alta, texto a voz, hablar, voz, audio, audiolibro, narrar, oír",
  },
  ocr: {
    shortName: "OCR",
    name: "Reconocer texto (OCR)",
    hint: "Busca y copia el texto de un documento escaneado",
    keywords:
      "ocr, escaneo, escaneado, hacer buscable, reconocimiento de texto, seleccionar texto, copiar texto de un escaneo",
    progressLabel: "Reconociendo el texto",
    nameSuffix: "con texto",
    fields: {
      language: {
        label: "Idioma del documento",
        choices: {
          auto: "Automático",
          eng: "Inglés",
          spa: "Español",
          fra: "Francés",
          deu: "Alemán",
          por: "Portugués",
        },
      },
      pageRanges: {
        label: "Páginas",
        placeholder: "Todas las páginas",
        hint: "Se omiten las páginas que ya tienen texto.",
      },
    },
  },
};
