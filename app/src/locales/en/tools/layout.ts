import type { ToolStringsById } from "../../ToolStrings";

const pageRanges = { label: "Pages", placeholder: "All pages" };
const color = { label: "Colour" };
const fontFamily = {
  label: "Font",
  choices: { sans: "Sans", serif: "Serif", mono: "Mono" },
};
const orientation = {
  label: "Orientation",
  choices: { auto: "Auto", portrait: "Portrait", landscape: "Landscape" },
};
const paperSize = {
  label: "Paper size",
  choices: {
    original: "Same as pages",
    a4: "A4",
    letter: "Letter",
    a3: "A3",
    a5: "A5",
    legal: "Legal",
    custom: "Custom",
  },
};
const marginTextFields = {
  pageRanges,
  fontFamily,
  fontSize: { label: "Text size" },
  margin: { label: "Distance from the edge" },
  color,
};

export const layoutTools: ToolStringsById = {
  crop: {
    shortName: "Crop",
    name: "Crop PDF",
    hint: "Trim the margins, or keep one area",
    keywords: "trim, margins, cut, white space, borders, shipping label, area",
    progressLabel: "Cropping pages",
    nameSuffix: "cropped",
    fields: { padding: { label: "Margin" } },
  },
  resize: {
    shortName: "Resize",
    name: "Resize pages",
    hint: "Fit the pages to another paper size",
    keywords:
      "paper size, page size, scale, A4, A3, A5, letter, legal, fit, enlarge",
    progressLabel: "Resizing pages",
    nameSuffix: "resized",
    fields: {
      paperSize,
      orientation,
      unit: { label: "Unit", choices: { mm: "Millimetres", in: "Inches" } },
      width: { label: "Width" },
      height: { label: "Height" },
      pageRanges,
    },
  },
  "page-numbers": {
    shortName: "Page numbers",
    name: "Add page numbers",
    hint: "Number the pages, in your own format",
    keywords:
      "number, numbering, paginate, pagination, folio, roman, page x of y",
    progressLabel: "Numbering pages",
    nameSuffix: "numbered",
    fields: {
      numeralStyle: {
        label: "Numerals",
        choices: {
          decimal: "1, 2, 3",
          lowerRoman: "i, ii, iii",
          upperRoman: "I, II, III",
        },
      },
      startNumber: { label: "First number" },
      ...marginTextFields,
      pageRanges: { ...pageRanges, hint: "To skip the cover, type 2-" },
    },
  },
  "header-footer": {
    shortName: "Header & footer",
    name: "Header and footer",
    hint: "Put a title, date or number on every page",
    keywords:
      "header, footer, title, date, file name, running head, top, bottom",
    progressLabel: "Adding the header and footer",
    nameSuffix: "with header",
    fields: marginTextFields,
  },
  watermark: {
    shortName: "Watermark",
    name: "Add a watermark",
    hint: "Stamp text or a logo across the pages",
    keywords:
      "stamp, draft, confidential, copy, logo, brand, overlay, copyright",
    progressLabel: "Adding the watermark",
    nameSuffix: "watermarked",
    fields: {
      kind: { label: "Watermark", choices: { text: "Text", image: "Picture" } },
      text: { label: "Text" },
      arrangement: {
        label: "Layout",
        choices: { single: "Single", tiled: "Tiled" },
      },
      opacity: { label: "Opacity" },
      size: { label: "Size" },
      angle: { label: "Angle" },
      color,
      fontFamily,
      pageRanges,
    },
  },
  "n-up": {
    shortName: "N-up",
    name: "Pages per sheet",
    hint: "Print several pages on one sheet",
    keywords:
      "n-up, nup, 2-up, 4-up, handout, slides, save paper, multiple pages, impose, print",
    progressLabel: "Arranging pages",
    nameSuffix: "sheets",
    fields: {
      pagesPerSheet: {
        label: "Pages on each sheet",
        choices: { 2: "2", 4: "4", 6: "6", 9: "9", 16: "16" },
      },
      hasBorders: { label: "Border around each page" },
      margin: { label: "Margins" },
      paperSize,
      orientation,
      pageOrder: {
        label: "Page order",
        choices: {
          rows: "Across",
          columns: "Down",
          rightToLeft: "Right to left",
        },
      },
    },
  },
  compare: {
    shortName: "Compare",
    name: "Compare PDFs",
    hint: "See what changed between two versions",
    keywords:
      "difference, diff, changes, versions, revision, redline, contract",
    progressLabel: "Comparing pages",
    nameSuffix: "comparison",
  },
  flatten: {
    shortName: "Flatten",
    name: "Flatten PDF",
    hint: "Make answers and markup part of the page",
    keywords:
      "lock form, read only, uneditable, fields, annotations, bake, finalize",
    progressLabel: "Flattening pages",
    nameSuffix: "flattened",
    fields: {
      flattensFields: {
        label: "Form fields",
        hint: "Answers stay visible, but can’t be changed",
      },
      flattensAnnotations: {
        label: "Highlights, drawings and stamps",
        hint: "A sticky note keeps only its icon",
      },
    },
  },
  "remove-annotations": {
    shortName: "Remove markup",
    name: "Remove annotations",
    hint: "Clear highlights, comments and drawings",
    keywords:
      "annotations, delete comments, highlights, notes, markup, clean copy, links",
    progressLabel: "Removing annotations",
    nameSuffix: "no markup",
    fields: {
      removesHighlights: { label: "Highlights and underlines" },
      removesComments: { label: "Comments and text boxes" },
      removesDrawings: { label: "Drawings, shapes and stamps" },
      removesLinks: { label: "Links" },
      removesFields: {
        label: "Form fields",
        hint: "Their answers are removed too",
      },
    },
  },
  "edit-metadata": {
    shortName: "Metadata",
    name: "Edit metadata",
    hint: "Change the title, author and keywords",
    keywords:
      "properties, title, author, subject, keywords, document info, xmp",
    progressLabel: "Saving the details",
    nameSuffix: "updated",
    fields: {
      title: { label: "Title" },
      author: { label: "Author" },
      subject: { label: "Subject" },
      keywords: { label: "Keywords", hint: "Separate them with commas" },
      creator: { label: "Created with" },
      producer: { label: "PDF made by" },
    },
  },
};
