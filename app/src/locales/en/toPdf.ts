export const toPdf = {
  preview: "Preview",
  photoPage_one: "Page {{pageNumber}}, with {{count}} photo",
  photoPage_other: "Page {{pageNumber}}, with {{count}} photos",
  notes: {
    linkedPictureCount: {
      title_one: "{{count, number}} linked picture was left out",
      title_other: "{{count, number}} linked pictures were left out",
      message:
        "Only pictures stored inside the file are included. Nothing is downloaded.",
    },
    rasterizedCharacterCount: {
      title_one: "{{count, number}} character isn’t searchable",
      title_other: "{{count, number}} characters aren’t searchable",
      message:
        "Sheaf has no font for some of this text, so it was added as a picture.",
    },
    uncalculatedFormulaCount: {
      title_one: "{{count, number}} formula has no result",
      title_other: "{{count, number}} formulas have no result",
      message:
        "To fill in the blanks, save the file once in a spreadsheet app and convert it again.",
    },
  },
  scan: {
    introTitle: "Photograph the first page",
    introTip: "Lay it flat on a darker surface, with all four corners in view.",
    takePhoto: "Take photo",
    preparing: "Straightening the page",
    addPage: "Add page",
    save: "Save PDF",
    options: "PDF options",
    previousPage: "Previous page",
    nextPage: "Next page",
    corners: "Corners",
    rotate: "Rotate",
    restored: "Your unsaved scan is back",
    pageDeleted: "Page deleted",
    adjustCorners: "Adjust corners",
    cornersHint: "Drag each dot to a corner of the paper.",
    noEdges: "No edges found. Drag each dot to a corner of the paper.",
    detect: "Auto",
    wholePhoto: "Whole photo",
    cornerNames: {
      topLeft: "Top-left corner",
      topRight: "Top-right corner",
      bottomRight: "Bottom-right corner",
      bottomLeft: "Bottom-left corner",
    },
    nudges: {
      left: "Move left",
      right: "Move right",
      up: "Move up",
      down: "Move down",
    },
    discardTitle: "Discard this scan?",
    discardMessage: "These pages haven’t been saved as a PDF yet.",
    discard: "Discard",
  },
};
