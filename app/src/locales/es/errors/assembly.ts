export const assemblyErrors = {
  SINGLE_PAGE: {
    title: "Nada que dividir",
    message: "Este archivo solo tiene una página.",
  },
  NO_BOOKMARKS: {
    title: "No hay marcadores para dividir",
    message:
      "Ningún marcador divide este archivo. Divídelo por intervalos de páginas.",
  },
  PAGES_PER_PART_INVALID: {
    title: "Revisa el número de páginas",
    message: "Escribe un número del 1 al {{maximum}}.",
  },
  PART_SIZE_TOO_SMALL: {
    title: "Tamaño demasiado pequeño",
    message: "Escribe al menos 100 KB.",
  },
  NO_PAGES_LEFT: {
    title: "No quedan páginas",
    message: "Un PDF necesita al menos una página. Deja una sin seleccionar.",
  },
};
