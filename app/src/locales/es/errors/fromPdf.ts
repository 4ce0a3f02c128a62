export const fromPdfErrors = {
  NO_TEXT_FOUND: {
    title: "No se encontró texto",
    message:
      "Estas páginas están en blanco o son imágenes que Sheaf no puede leer. Lee escaneos de texto impreso en español, inglés, francés, alemán y portugués.",
  },
  NO_TABLES_FOUND: {
    title: "No se encontraron tablas",
    message:
      "En estas páginas no hay nada dispuesto en filas y columnas. Para editar el texto, usa PDF a Word.",
  },
  NO_IMAGES_FOUND: {
    title: "No se encontraron imágenes",
    message:
      "Estas páginas solo tienen texto y dibujos. Para guardar páginas enteras como imágenes, usa PDF a JPG.",
  },
};
