import type { ToolStringsById } from "../../ToolStrings";

const pageRanges = { label: "Pages", placeholder: "All pages" };

const textFields = {
  pageRanges,
  includesRunningText: {
    label: "Keep headers and footers",
    hint: "Page numbers and repeated lines",
  },
  includesPictures: {
    label: "Include pictures",
    hint: "Stored inside the file",
  },
};

const pictureFields = {
  pageRanges,
  dpi: {
    label: "Resolution",
    choices: { 72: "Low", 150: "Standard", 300: "High" },
    descriptions: {
      72: "72 dpi, for previews and chat",
      150: "150 dpi, sharp on a screen",
      300: "300 dpi, for printing",
    },
  },
};

export const fromPdfTools: ToolStringsById = {
  "pdf-to-word": {
    shortName: "To Word",
    name: "PDF to Word",
    hint: "Get a document you can edit, with its tables and pictures",
    keywords:
      "docx, doc, editable, convert, export, google docs, office, rewrite",
    progressLabel: "Converting to Word",
    fields: { pageRanges },
  },
  "pdf-to-excel": {
    shortName: "To Excel",
    name: "PDF to Excel",
    hint: "Turn tables into a spreadsheet you can calculate with",
    keywords:
      "xlsx, xls, spreadsheet, table, bank statement, numbers, google sheets, convert",
    progressLabel: "Finding tables",
    fields: { pageRanges, separatesTables: { label: "One sheet per table" } },
  },
  "pdf-to-powerpoint": {
    shortName: "To PowerPoint",
    name: "PDF to PowerPoint",
    hint: "Get one slide per page, with text you can edit",
    keywords: "pptx, ppt, slides, presentation, deck, keynote, convert",
    progressLabel: "Making slides",
    fields: { pageRanges },
  },
  "pdf-to-jpg": {
    shortName: "To JPG",
    name: "PDF to JPG",
    hint: "Save pages as pictures that open anywhere",
    keywords: "jpeg, image, picture, photo, screenshot, convert, pdf to image",
    progressLabel: "Making pictures",
    fields: pictureFields,
  },
  "pdf-to-png": {
    shortName: "To PNG",
    name: "PDF to PNG",
    hint: "Save pages as pictures with the crispest text",
    keywords: "image, picture, lossless, screenshot, convert, pdf to image",
    progressLabel: "Making pictures",
    fields: pictureFields,
  },
  "pdf-to-webp": {
    shortName: "To WEBP",
    name: "PDF to WEBP",
    hint: "Save pages as small pictures for the web",
    keywords: "image, picture, website, convert, pdf to image",
    progressLabel: "Making pictures",
    fields: pictureFields,
  },
  "pdf-to-text": {
    shortName: "To text",
    name: "PDF to text",
    hint: "Save the words as a plain text file",
    keywords: "txt, plain text, notepad, convert",
    progressLabel: "Reading the text",
    fields: textFields,
  },
  "pdf-to-html": {
    shortName: "To HTML",
    name: "PDF to HTML",
    hint: "Get a web page that fits any screen",
    keywords: "web page, website, reflow, browser, convert",
    progressLabel: "Making a web page",
    fields: textFields,
  },
  "pdf-to-csv": {
    shortName: "To CSV",
    name: "PDF to CSV",
    hint: "Save tables as rows that any app can import",
    keywords:
      "table, spreadsheet, comma separated, bank statement, data, import, convert",
    progressLabel: "Finding tables",
    fields: { pageRanges, separatesTables: { label: "One file per table" } },
  },
  "pdf-to-json": {
    shortName: "To JSON",
    name: "PDF to JSON",
    hint: "Get text, tables and their positions as JSON",
    keywords: "data, structured, parse, developer, convert",
    progressLabel: "Converting to JSON",
    fields: textFields,
  },
  "pdf-to-xml": {
    shortName: "To XML",
    name: "PDF to XML",
    hint: "Get text, tables and their positions as XML",
    keywords: "data, structured, parse, developer, convert",
    progressLabel: "Converting to XML",
    fields: textFields,
  },
  "pdf-to-markdown": {
    shortName: "To Markdown",
    name: "PDF to Markdown",
    hint: "Get headings, lists and tables for your notes",
    keywords: "md, notes, obsidian, notion, readme, ai, convert",
    progressLabel: "Converting to Markdown",
    fields: textFields,
  },
  "pdf-to-base64": {
    shortName: "To Base64",
    name: "PDF to Base64",
    hint: "Encode the whole file as text",
    keywords: "encode, data url, data uri, string, api, developer",
    progressLabel: "Encoding",
    nameSuffix: "Base64",
    fields: {
      isDataUrl: {
        label: "Format as a data URL",
        hint: "Starts with “data:application/pdf;base64,”",
      },
    },
  },
  "extract-text": {
    shortName: "Extract text",
    name: "Extract text",
    hint: "See a PDF’s text and copy it, even from a scan",
    keywords: "copy text, get text, paste, words, clipboard",
    progressLabel: "Reading the text",
    fields: textFields,
  },
  "extract-images": {
    shortName: "Extract images",
    name: "Extract images",
    hint: "Save the pictures inside a PDF at their full quality",
    keywords: "get pictures, save photos, logo, figures, pull out images",
    progressLabel: "Finding pictures",
    fields: { pageRanges },
  },
};
