import type { layout as english } from "../en/layout";

export const layout: typeof english = {
  preview: "Vista previa de la página",
  enlargePreview: "Ampliar la vista previa",
  shrinkPreview: "Reducir la vista previa",
  previousPage: "Página anterior",
  nextPage: "Página siguiente",
  position: "Posición",
  positions: {
    topLeft: "Arriba a la izquierda",
    topCenter: "Arriba en el centro",
    topRight: "Arriba a la derecha",
    center: "En el centro",
    bottomLeft: "Abajo a la izquierda",
    bottomCenter: "Abajo en el centro",
    bottomRight: "Abajo a la derecha",
  },
  format: "Formato",
  customFormat: "Otro",
  yourFormat: "Tu formato",
  numberFormats: {
    plain: "{page}",
    fraction: "{page} / {total}",
    dashed: "– {page} –",
    named: "Página {page}",
    namedWithTotal: "Página {page} de {total}",
  },
  tokens: { page: "Página", total: "Total", date: "Fecha", file: "Archivo" },
  suggestions: "Sugerencias",
  watermarkTexts: {
    confidential: "CONFIDENCIAL",
    draft: "BORRADOR",
    copy: "COPIA",
    sample: "MUESTRA",
  },
  pickPhoto: "Elegir de Fotos",
  pickFile: "Elegir de Archivos",
  removePicture: "Quitar la imagen",
  crop: {
    method: "Cómo recortar",
    trimMargins: "Quitar márgenes",
    chooseArea: "Elegir una zona",
    areaHint:
      "Ajusta el recuadro a lo que quieras conservar. El texto y los objetos que queden fuera se eliminan del archivo.",
    scope: "Páginas que recortar",
    allPages: "Todas",
    thisPage: "Esta página",
  },
  cropEdges: {
    top: "Borde superior",
    bottom: "Borde inferior",
    left: "Borde izquierdo",
    right: "Borde derecho",
  },
  flattened: {
    count_one: "{{count, number}} elemento aplanado",
    count_other: "{{count, number}} elementos aplanados",
    none: "No había nada que aplanar",
  },
  removed: {
    count_one: "{{count, number}} elemento eliminado",
    count_other: "{{count, number}} elementos eliminados",
    none: "No había nada que quitar",
  },
  alreadyPartOfPage:
    "Este archivo no tiene elementos de los tipos elegidos. Las marcas escaneadas o aplanadas ya forman parte de la página.",
};
