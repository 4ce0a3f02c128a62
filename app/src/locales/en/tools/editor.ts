import type { ToolStringsById } from "../../ToolStrings";

export const editorTools: ToolStringsById = {
  edit: {
    shortName: "Edit",
    name: "Edit PDF",
    hint: "Type, draw, highlight and fix mistakes",
    keywords:
      "add text, write, annotate, mark up, white-out, erase, correct, replace text, change, check mark, tick, add image, pen",
    progressLabel: "Saving your edits",
    nameSuffix: "edited",
  },
  sign: {
    shortName: "Sign",
    name: "Sign PDF",
    hint: "Draw, type or upload your signature",
    keywords: "signature, initials, date, contract, autograph, e-sign",
    progressLabel: "Adding your signature",
    nameSuffix: "signed",
  },
  "fill-forms": {
    shortName: "Fill forms",
    name: "Fill forms",
    hint: "Complete a form, field by field",
    keywords: "fill in, fill out, application, tax, fields, check box",
    progressLabel: "Filling in the form",
    nameSuffix: "filled",
  },
};
