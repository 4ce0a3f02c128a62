export const fromPdfErrors = {
  NO_TEXT_FOUND: {
    title: "No text found",
    message:
      "These pages are blank, or are pictures that Sheaf can’t read. It reads scans of printed English, Spanish, French, German and Portuguese.",
  },
  NO_TABLES_FOUND: {
    title: "No tables found",
    message:
      "Nothing on these pages is laid out in rows and columns. To edit the text instead, use PDF to Word.",
  },
  NO_IMAGES_FOUND: {
    title: "No pictures found",
    message:
      "These pages have only text and drawings. To save whole pages as pictures, use PDF to JPG.",
  },
};
