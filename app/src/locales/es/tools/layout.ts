import type { ToolStringsById } from "../../ToolStrings";

const pageRanges = { label: "Páginas", placeholder: "Todas las páginas" };
const color = { label: "Color" };
const fontFamily = {
  label: "Fuente",
  choices: { sans: "Sans", serif: "Serif", mono: "Mono" },
};
const orientation = {
  label: "Orientación",
  choices: { auto: "Auto", portrait: "Vertical", landscape: "Horizontal" },
};
const paperSize = {
  label: "Tamaño del papel",
  choices: {
    original: "Como las páginas",
    a4: "A4",
    letter: "Carta",
    a3: "A3",
    a5: "A5",
    legal: "Legal",
    custom: "A medida",
  },
};
const marginTextFields = {
  pageRanges,
  fontFamily,
  fontSize: { label: "Tamaño del texto" },
  margin: { label: "Distancia al borde" },
  color,
};

export const layoutTools: ToolStringsById = {
  crop: {
    shortName: "Recortar",
    name: "Recortar PDF",
    hint: "Quita los márgenes o conserva una zona",
    keywords:
      "márgenes, cortar, espacio en blanco, bordes, etiqueta de envío, zona",
    progressLabel: "Recortando páginas",
    nameSuffix: "recortado",
    fields: { padding: { label: "Margen" } },
  },
  resize: {
    shortName: "Cambiar tamaño",
    name: "Cambiar el tamaño",
    hint: "Ajusta las páginas a otro tamaño de papel",
    keywords:
      "papel, tamaño de página, redimensionar, escalar, A4, A3, A5, carta, oficio, legal",
    progressLabel: "Ajustando páginas",
    nameSuffix: "redimensionado",
    fields: {
      paperSize,
      orientation,
      unit: { label: "Unidad", choices: { mm: "Milímetros", in: "Pulgadas" } },
      width: { label: "Ancho" },
      height: { label: "Alto" },
      pageRanges,
    },
  },
  "page-numbers": {
    shortName: "Numerar",
    name: "Numerar páginas",
    hint: "Numera las páginas con tu propio formato",
    keywords:
      "números de página, numeración, paginar, foliar, romanos, página x de y",
    progressLabel: "Numerando páginas",
    nameSuffix: "numerado",
    fields: {
      numeralStyle: {
        label: "Números",
        choices: {
          decimal: "1, 2, 3",
          lowerRoman: "i, ii, iii",
          upperRoman: "I, II, III",
        },
      },
      startNumber: { label: "Primer número" },
      ...marginTextFields,
      pageRanges: { ...pageRanges, hint: "Para saltar la portada, escribe 2-" },
    },
  },
  "header-footer": {
    shortName: "Encabezado y pie",
    name: "Encabezado y pie",
    hint: "Pon un título, la fecha o un número en cada página",
    keywords:
      "cabecera, pie de página, título, fecha, nombre del archivo, arriba, abajo",
    progressLabel: "Añadiendo el encabezado y el pie",
    nameSuffix: "con encabezado",
    fields: marginTextFields,
  },
  watermark: {
    shortName: "Marca de agua",
    name: "Marca de agua",
    hint: "Estampa un texto o un logo en las páginas",
    keywords:
      "sello, borrador, confidencial, copia, logo, marca, superponer, derechos",
    progressLabel: "Añadiendo la marca de agua",
    nameSuffix: "con marca de agua",
    fields: {
      kind: {
        label: "Tipo de marca",
        choices: { text: "Texto", image: "Imagen" },
      },
      text: { label: "Texto" },
      arrangement: {
        label: "Disposición",
        choices: { single: "Una vez", tiled: "En mosaico" },
      },
      opacity: { label: "Opacidad" },
      size: { label: "Tamaño" },
      angle: { label: "Ángulo" },
      color,
      fontFamily,
      pageRanges,
    },
  },
  "n-up": {
    shortName: "Varias por hoja",
    name: "Páginas por hoja",
    hint: "Imprime varias páginas en una hoja",
    keywords:
      "n-up, 2 en 1, 4 en 1, apuntes, diapositivas, ahorrar papel, imposición, imprimir",
    progressLabel: "Colocando páginas",
    nameSuffix: "en hojas",
    fields: {
      pagesPerSheet: {
        label: "Páginas en cada hoja",
        choices: { 2: "2", 4: "4", 6: "6", 9: "9", 16: "16" },
      },
      hasBorders: { label: "Borde en cada página" },
      margin: { label: "Márgenes" },
      paperSize,
      orientation,
      pageOrder: {
        label: "Orden de las páginas",
        choices: {
          rows: "Por filas",
          columns: "Por columnas",
          rightToLeft: "De derecha a izquierda",
        },
      },
    },
  },
  compare: {
    shortName: "Comparar",
    name: "Comparar PDF",
    hint: "Mira qué cambió entre dos versiones",
    keywords: "diferencias, cambios, versiones, revisión, cotejar, contrato",
    progressLabel: "Comparando páginas",
    nameSuffix: "comparación",
  },
  flatten: {
    shortName: "Aplanar",
    name: "Aplanar PDF",
    hint: "Fija las respuestas y las marcas en la página",
    keywords:
      "acoplar, bloquear formulario, solo lectura, no editable, campos, anotaciones",
    progressLabel: "Aplanando páginas",
    nameSuffix: "aplanado",
    fields: {
      flattensFields: {
        label: "Campos de formulario",
        hint: "Las respuestas se ven, pero no se pueden cambiar",
      },
      flattensAnnotations: {
        label: "Resaltados, dibujos y sellos",
        hint: "De una nota adhesiva solo queda el icono",
      },
    },
  },
  "remove-annotations": {
    shortName: "Quitar marcas",
    name: "Quitar anotaciones",
    hint: "Borra resaltados, comentarios y dibujos",
    keywords:
      "anotaciones, eliminar comentarios, resaltados, notas, copia limpia, enlaces",
    progressLabel: "Quitando anotaciones",
    nameSuffix: "sin anotaciones",
    fields: {
      removesHighlights: { label: "Resaltados y subrayados" },
      removesComments: { label: "Comentarios y cuadros de texto" },
      removesDrawings: { label: "Dibujos, formas y sellos" },
      removesLinks: { label: "Enlaces" },
      removesFields: {
        label: "Campos de formulario",
        hint: "También se quitan sus respuestas",
      },
    },
  },
  "edit-metadata": {
    shortName: "Metadatos",
    name: "Editar metadatos",
    hint: "Cambia el título, el autor y las palabras clave",
    keywords:
      "propiedades, título, autor, asunto, palabras clave, información, xmp",
    progressLabel: "Guardando los datos",
    nameSuffix: "actualizado",
    fields: {
      title: { label: "Título" },
      author: { label: "Autor" },
      subject: { label: "Asunto" },
      keywords: { label: "Palabras clave", hint: "Sepáralas con comas" },
      creator: { label: "Creado con" },
      producer: { label: "PDF generado por" },
    },
  },
};
