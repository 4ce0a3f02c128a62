import type { ToolStringsById } from "../../ToolStrings";

const paperChoices = { a4: "A4", letter: "Letter", legal: "Legal" };
const pageSize = { label: "Page size", choices: paperChoices };
const orientation = {
  label: "Orientation",
  choices: { auto: "Auto", portrait: "Portrait", landscape: "Landscape" },
};
const textSize = {
  label: "Text size",
  choices: { small: "Small", medium: "Medium", large: "Large" },
};
const progressLabel = "Laying out pages";

const photoStrings = {
  progressLabel: "Adding photos",
  fields: {
    photosPerPage: {
      label: "Photos per page",
      hint: "Choose 2 to put both sides of an ID card on one sheet.",
      choices: { 1: "1", 2: "2", 4: "4" },
    },
    pageSize: { ...pageSize, choices: { ...paperChoices, fit: "Fit photo" } },
    orientation,
    margin: {
      label: "Margin",
      choices: { none: "None", small: "Small", large: "Large" },
    },
  },
};

export const toPdfTools: ToolStringsById = {
  "jpg-to-pdf": {
    shortName: "JPG",
    name: "JPG to PDF",
    hint: "Put photos into one PDF at full quality",
    keywords:
      "photos to pdf, image to pdf, picture, jpeg, gallery, album, id card, passport, receipts",
    ...photoStrings,
  },
  "png-to-pdf": {
    shortName: "PNG",
    name: "PNG to PDF",
    hint: "Put screenshots and graphics into one PDF",
    keywords: "screenshot to pdf, image to pdf, picture, graphic",
    ...photoStrings,
  },
  "webp-to-pdf": {
    shortName: "WEBP",
    name: "WEBP to PDF",
    hint: "Put pictures from the web into one PDF",
    keywords: "image to pdf, picture, web, sticker",
    ...photoStrings,
  },
  "heic-to-pdf": {
    shortName: "HEIC",
    name: "HEIC to PDF",
    hint: "Put iPhone photos into one PDF",
    keywords: "heif, iphone photos, image to pdf, picture",
    ...photoStrings,
  },
  "camera-to-pdf": {
    shortName: "Scan",
    name: "Scan to PDF",
    hint: "Photograph paper and get clean, straight pages",
    keywords:
      "camera, scanner, scan document, paper, receipt, photograph, whiteboard",
    progressLabel: "Cleaning up pages",
    fields: {
      filter: {
        label: "Look",
        choices: {
          clean: "Clean",
          gray: "Grey",
          blackWhite: "B&W",
          none: "Original",
        },
      },
      pageSize: { ...pageSize, choices: { ...paperChoices, fit: "Fit scan" } },
    },
  },
  "word-to-pdf": {
    shortName: "Word",
    name: "Word to PDF",
    hint: "Keep a document’s layout on every device",
    keywords: "docx, doc, office, document, letter, resume, cv",
    progressLabel,
  },
  "excel-to-pdf": {
    shortName: "Excel",
    name: "Excel to PDF",
    hint: "Turn every visible sheet into pages",
    keywords: "xlsx, xls, office, spreadsheet, workbook, table",
    progressLabel,
    fields: {
      scaling: {
        label: "Wide sheets",
        choices: { fitWidth: "Fit to page width", actualSize: "Actual size" },
        descriptions: {
          fitWidth: "Shrinks the columns, as long as they stay readable",
          actualSize: "Extra columns continue on further pages",
        },
      },
      pageSize: {
        ...pageSize,
        choices: { auto: "As in the file", ...paperChoices },
      },
      orientation,
    },
  },
  "svg-to-pdf": {
    shortName: "SVG",
    name: "SVG to PDF",
    hint: "A drawing that stays sharp at any zoom",
    keywords: "vector, drawing, logo, icon, diagram",
    progressLabel,
    fields: {
      pageSize: {
        ...pageSize,
        choices: { ...paperChoices, fit: "Fit drawing" },
      },
    },
  },
  "text-to-pdf": {
    shortName: "Text",
    name: "Text to PDF",
    hint: "Turn a plain text file into pages",
    keywords: "txt, plain text, notes, log, code",
    progressLabel,
    fields: {
      fontFamily: {
        label: "Font",
        choices: { sans: "Sans", serif: "Serif", mono: "Mono" },
        hint: "Mono keeps columns and indents lined up.",
      },
      textSize,
      pageSize,
      orientation,
    },
  },
  "html-to-pdf": {
    shortName: "HTML",
    name: "HTML to PDF",
    hint: "Turn a saved web page into a PDF",
    keywords: "web page, website, htm, email, invoice",
    progressLabel,
    fields: { pageSize, orientation },
  },
  "markdown-to-pdf": {
    shortName: "Markdown",
    name: "Markdown to PDF",
    hint: "Format notes with headings, lists and tables",
    keywords: "md, readme, notes, documentation",
    progressLabel,
    fields: { textSize, pageSize, orientation },
  },
  "csv-to-pdf": {
    shortName: "CSV",
    name: "CSV to PDF",
    hint: "A tidy table, with its header on every page",
    keywords: "table, spreadsheet, tsv, data, export, bank statement",
    progressLabel,
    fields: { pageSize, orientation },
  },
  "json-to-pdf": {
    shortName: "JSON",
    name: "JSON to PDF",
    hint: "Indent data so it’s easy to read",
    keywords: "data, api, pretty print, format",
    progressLabel,
    fields: { textSize, pageSize, orientation },
  },
};
