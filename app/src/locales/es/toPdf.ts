export const toPdf = {
  preview: "Vista previa",
  photoPage_one: "Página {{pageNumber}}, con {{count}} foto",
  photoPage_other: "Página {{pageNumber}}, con {{count}} fotos",
  notes: {
    linkedPictureCount: {
      title_one: "Se omitió {{count, number}} imagen enlazada",
      title_other: "Se omitieron {{count, number}} imágenes enlazadas",
      message:
        "Solo se incluyen las imágenes guardadas dentro del archivo. No se descarga nada.",
    },
    rasterizedCharacterCount: {
      title_one: "{{count, number}} carácter no se puede buscar",
      title_other: "{{count, number}} caracteres no se pueden buscar",
      message:
        "Sheaf no tiene fuente para parte de este texto, así que se añadió como imagen.",
    },
    uncalculatedFormulaCount: {
      title_one: "{{count, number}} fórmula no tiene resultado",
      title_other: "{{count, number}} fórmulas no tienen resultado",
      message:
        "Para completar esas celdas, guarda el archivo en una app de hojas de cálculo y conviértelo de nuevo.",
    },
  },
  scan: {
    introTitle: "Fotografía la primera página",
    introTip:
      "Ponla sobre una superficie más oscura, con las cuatro esquinas a la vista.",
    takePhoto: "Tomar foto",
    preparing: "Enderezando la página",
    addPage: "Añadir",
    save: "Guardar PDF",
    options: "Opciones del PDF",
    previousPage: "Página anterior",
    nextPage: "Página siguiente",
    corners: "Esquinas",
    rotate: "Girar",
    restored: "Recuperamos tu escaneo sin guardar",
    pageDeleted: "Página eliminada",
    adjustCorners: "Ajustar esquinas",
    cornersHint: "Arrastra cada punto a una esquina del papel.",
    noEdges:
      "No se encontraron los bordes. Arrastra cada punto a una esquina del papel.",
    detect: "Auto",
    wholePhoto: "Toda la foto",
    cornerNames: {
      topLeft: "Esquina superior izquierda",
      topRight: "Esquina superior derecha",
      bottomRight: "Esquina inferior derecha",
      bottomLeft: "Esquina inferior izquierda",
    },
    nudges: {
      left: "Mover a la izquierda",
      right: "Mover a la derecha",
      up: "Subir",
      down: "Bajar",
    },
    discardTitle: "¿Descartar este escaneo?",
    discardMessage: "Estas páginas aún no se han guardado como PDF.",
    discard: "Descartar",
  },
};
