export const layoutErrors = {
  STAMP_TEXT_EMPTY: "Escribe el texto que irá en las páginas.",
  STAMP_TEXT_TOO_LONG: "El texto es demasiado largo. Usa hasta 300 caracteres.",
  STAMP_IMAGE_MISSING: "Elige una imagen para la marca de agua.",
  PAGE_TOKEN_MISSING: "Escribe {page} donde deba ir el número.",
  NO_OPTION_SELECTED: "Activa al menos una opción.",
};
