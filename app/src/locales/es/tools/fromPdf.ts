import type { ToolStringsById } from "../../ToolStrings";

const pageRanges = { label: "Páginas", placeholder: "Todas las páginas" };

const textFields = {
  pageRanges,
  includesRunningText: {
    label: "Conservar encabezados y pies",
    hint: "Números de página y líneas que se repiten",
  },
  includesPictures: {
    label: "Incluir imágenes",
    hint: "Se guardan dentro del archivo",
  },
};

const pictureFields = {
  pageRanges,
  dpi: {
    label: "Resolución",
    choices: { 72: "Baja", 150: "Estándar", 300: "Alta" },
    descriptions: {
      72: "72 ppp, para vistas previas y chats",
      150: "150 ppp, nítida en pantalla",
      300: "300 ppp, para imprimir",
    },
  },
};

export const fromPdfTools: ToolStringsById = {
  "pdf-to-word": {
    shortName: "A Word",
    name: "PDF a Word",
    hint: "Obtén un documento editable, con sus tablas e imágenes",
    keywords:
      "docx, doc, editable, convertir, exportar, documentos de google, office, reescribir",
    progressLabel: "Convirtiendo a Word",
    fields: { pageRanges },
  },
  "pdf-to-excel": {
    shortName: "A Excel",
    name: "PDF a Excel",
    hint: "Convierte las tablas en una hoja de cálculo",
    keywords:
      "xlsx, xls, hoja de cálculo, tabla, extracto bancario, números, convertir",
    progressLabel: "Buscando tablas",
    fields: { pageRanges, separatesTables: { label: "Una hoja por tabla" } },
  },
  "pdf-to-powerpoint": {
    shortName: "A PowerPoint",
    name: "PDF a PowerPoint",
    hint: "Obtén una diapositiva por página, con texto editable",
    keywords: "pptx, ppt, diapositivas, presentación, keynote, convertir",
    progressLabel: "Creando diapositivas",
    fields: { pageRanges },
  },
  "pdf-to-jpg": {
    shortName: "A JPG",
    name: "PDF a JPG",
    hint: "Guarda las páginas como imágenes que se abren en cualquier app",
    keywords: "jpeg, imagen, foto, captura, convertir, pdf a imagen",
    progressLabel: "Creando imágenes",
    fields: pictureFields,
  },
  "pdf-to-png": {
    shortName: "A PNG",
    name: "PDF a PNG",
    hint: "Guarda las páginas como imágenes con el texto más nítido",
    keywords: "imagen, sin pérdida, captura, convertir, pdf a imagen",
    progressLabel: "Creando imágenes",
    fields: pictureFields,
  },
  "pdf-to-webp": {
    shortName: "A WEBP",
    name: "PDF a WEBP",
    hint: "Guarda las páginas como imágenes ligeras para la web",
    keywords: "imagen, sitio web, convertir, pdf a imagen",
    progressLabel: "Creando imágenes",
    fields: pictureFields,
  },
  "pdf-to-text": {
    shortName: "A texto",
    name: "PDF a texto",
    hint: "Guarda las palabras en un archivo de texto",
    keywords: "txt, texto plano, bloc de notas, convertir",
    progressLabel: "Leyendo el texto",
    fields: textFields,
  },
  "pdf-to-html": {
    shortName: "A HTML",
    name: "PDF a HTML",
    hint: "Obtén una página web que se adapta a cualquier pantalla",
    keywords: "página web, sitio web, navegador, convertir",
    progressLabel: "Creando la página web",
    fields: textFields,
  },
  "pdf-to-csv": {
    shortName: "A CSV",
    name: "PDF a CSV",
    hint: "Guarda las tablas como filas que cualquier app puede importar",
    keywords:
      "tabla, hoja de cálculo, separado por comas, extracto bancario, datos, importar, convertir",
    progressLabel: "Buscando tablas",
    fields: { pageRanges, separatesTables: { label: "Un archivo por tabla" } },
  },
  "pdf-to-json": {
    shortName: "A JSON",
    name: "PDF a JSON",
    hint: "Obtén el texto, las tablas y sus posiciones en JSON",
    keywords: "datos, estructurado, analizar, desarrollador, convertir",
    progressLabel: "Convirtiendo a JSON",
    fields: textFields,
  },
  "pdf-to-xml": {
    shortName: "A XML",
    name: "PDF a XML",
    hint: "Obtén el texto, las tablas y sus posiciones en XML",
    keywords: "datos, estructurado, analizar, desarrollador, convertir",
    progressLabel: "Convirtiendo a XML",
    fields: textFields,
  },
  "pdf-to-markdown": {
    shortName: "A Markdown",
    name: "PDF a Markdown",
    hint: "Obtén títulos, listas y tablas para tus notas",
    keywords: "md, notas, obsidian, notion, readme, ia, convertir",
    progressLabel: "Convirtiendo a Markdown",
    fields: textFields,
  },
  "pdf-to-base64": {
    shortName: "A Base64",
    name: "PDF a Base64",
    hint: "Codifica todo el archivo como texto",
    keywords: "codificar, url de datos, cadena, api, desarrollador",
    progressLabel: "Codificando",
    nameSuffix: "Base64",
    fields: {
      isDataUrl: {
        label: "Como URL de datos",
        hint: "Empieza por «data:application/pdf;base64,»",
      },
    },
  },
  "extract-text": {
    shortName: "Extraer texto",
    name: "Extraer texto",
    hint: "Mira el texto de un PDF y cópialo, incluso de un escaneo",
    keywords: "copiar texto, sacar texto, pegar, palabras, portapapeles",
    progressLabel: "Leyendo el texto",
    fields: textFields,
  },
  "extract-images": {
    shortName: "Extraer imágenes",
    name: "Extraer imágenes",
    hint: "Guarda las imágenes de un PDF con toda su calidad",
    keywords: "sacar imágenes, guardar fotos, logotipo, figuras",
    progressLabel: "Buscando imágenes",
    fields: { pageRanges },
  },
};
