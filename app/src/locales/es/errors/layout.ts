export const layoutErrors = {
  STAMP_TEXT_EMPTY: { message: "Escribe el texto que irá en las páginas." },
  STAMP_TEXT_TOO_LONG: {
    message: "El texto es demasiado largo. Usa hasta 300 caracteres.",
  },
  STAMP_IMAGE_MISSING: { message: "Elige una imagen para la marca de agua." },
  PAGE_TOKEN_MISSING: { message: "Escribe {page} donde deba ir el número." },
  NO_OPTION_SELECTED: { message: "Activa al menos una opción." },
};
