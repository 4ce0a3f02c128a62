import type { ToolStringsById } from "../../ToolStrings";

const paperChoices = { a4: "A4", letter: "Carta", legal: "Legal" };
const pageSize = { label: "Tamaño de página", choices: paperChoices };
const orientation = {
  label: "Orientación",
  choices: { auto: "Auto", portrait: "Vertical", landscape: "Horizontal" },
};
const textSize = {
  label: "Tamaño del texto",
  choices: { small: "Pequeño", medium: "Mediano", large: "Grande" },
};
const progressLabel = "Creando las páginas";

const photoStrings = {
  progressLabel: "Añadiendo fotos",
  fields: {
    photosPerPage: {
      label: "Fotos por página",
      hint: "Elige 2 para poner las dos caras de un carné en una hoja.",
      choices: { 1: "1", 2: "2", 4: "4" },
    },
    pageSize: {
      ...pageSize,
      choices: { ...paperChoices, fit: "Según la foto" },
    },
    orientation,
    margin: {
      label: "Margen",
      choices: { none: "Ninguno", small: "Pequeño", large: "Grande" },
    },
  },
};

export const toPdfTools: ToolStringsById = {
  "jpg-to-pdf": {
    shortName: "JPG",
    name: "JPG a PDF",
    hint: "Reúne fotos en un PDF sin perder calidad",
    keywords:
      "fotos a pdf, imagen a pdf, jpeg, galería, álbum, dni, carné, pasaporte, recibos",
    ...photoStrings,
  },
  "png-to-pdf": {
    shortName: "PNG",
    name: "PNG a PDF",
    hint: "Reúne capturas y gráficos en un PDF",
    keywords: "captura de pantalla a pdf, imagen a pdf, gráfico",
    ...photoStrings,
  },
  "webp-to-pdf": {
    shortName: "WEBP",
    name: "WEBP a PDF",
    hint: "Reúne imágenes de la web en un PDF",
    keywords: "imagen a pdf, foto, web, sticker",
    ...photoStrings,
  },
  "heic-to-pdf": {
    shortName: "HEIC",
    name: "HEIC a PDF",
    hint: "Reúne fotos del iPhone en un PDF",
    keywords: "heif, fotos de iphone, imagen a pdf",
    ...photoStrings,
  },
  "camera-to-pdf": {
    shortName: "Escanear",
    name: "Escanear a PDF",
    hint: "Fotografía papeles y obtén páginas limpias y rectas",
    keywords:
      "cámara, escáner, escanear documento, papel, recibo, fotografiar, pizarra",
    progressLabel: "Limpiando las páginas",
    fields: {
      filter: {
        label: "Aspecto",
        choices: {
          clean: "Limpio",
          gray: "Gris",
          blackWhite: "B/N",
          none: "Original",
        },
      },
      pageSize: {
        ...pageSize,
        choices: { ...paperChoices, fit: "Según el papel" },
      },
    },
  },
  "word-to-pdf": {
    shortName: "Word",
    name: "Word a PDF",
    hint: "Conserva el diseño en cualquier dispositivo",
    keywords: "docx, doc, office, documento, carta, currículum, cv",
    progressLabel,
  },
  "excel-to-pdf": {
    shortName: "Excel",
    name: "Excel a PDF",
    hint: "Convierte en páginas cada hoja visible",
    keywords: "xlsx, xls, office, hoja de cálculo, libro, tabla",
    progressLabel,
    fields: {
      scaling: {
        label: "Hojas anchas",
        choices: { fitWidth: "Ajustar al ancho", actualSize: "Tamaño real" },
        descriptions: {
          fitWidth: "Reduce las columnas mientras se puedan leer",
          actualSize: "Las columnas que sobran siguen en otras páginas",
        },
      },
      pageSize: {
        ...pageSize,
        choices: { auto: "Según el archivo", ...paperChoices },
      },
      orientation,
    },
  },
  "svg-to-pdf": {
    shortName: "SVG",
    name: "SVG a PDF",
    hint: "Un dibujo nítido con cualquier zoom",
    keywords: "vectorial, dibujo, logotipo, icono, diagrama",
    progressLabel,
    fields: {
      pageSize: {
        ...pageSize,
        choices: { ...paperChoices, fit: "Según el dibujo" },
      },
    },
  },
  "text-to-pdf": {
    shortName: "Texto",
    name: "Texto a PDF",
    hint: "Convierte en páginas un archivo de texto",
    keywords: "txt, texto plano, notas, registro, código",
    progressLabel,
    fields: {
      fontFamily: {
        label: "Fuente",
        choices: { sans: "Sans", serif: "Serif", mono: "Mono" },
        hint: "Mono mantiene alineadas las columnas y las sangrías.",
      },
      textSize,
      pageSize,
      orientation,
    },
  },
  "html-to-pdf": {
    shortName: "HTML",
    name: "HTML a PDF",
    hint: "Convierte en PDF una página web guardada",
    keywords: "página web, sitio, htm, correo, factura",
    progressLabel,
    fields: { pageSize, orientation },
  },
  "markdown-to-pdf": {
    shortName: "Markdown",
    name: "Markdown a PDF",
    hint: "Da formato a notas con títulos, listas y tablas",
    keywords: "md, readme, notas, documentación",
    progressLabel,
    fields: { textSize, pageSize, orientation },
  },
  "csv-to-pdf": {
    shortName: "CSV",
    name: "CSV a PDF",
    hint: "Una tabla clara, con su encabezado en cada página",
    keywords: "tabla, hoja de cálculo, tsv, datos, extracto bancario",
    progressLabel,
    fields: { pageSize, orientation },
  },
  "json-to-pdf": {
    shortName: "JSON",
    name: "JSON a PDF",
    hint: "Ordena los datos con sangrías para leerlos mejor",
    keywords: "datos, api, formatear",
    progressLabel,
    fields: { textSize, pageSize, orientation },
  },
};
