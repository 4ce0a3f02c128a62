import { PDFHexString, PDFString } from "pdf-lib";
import { setEntries } from "./createLinkedPdf";
import { createPdf } from "./createPdf";

import { addAnnotation } from "./layoutFixtures";

const PAGE_HEIGHT = 792;

export const FIELD_RECT = { x: 150, y: 100, w: 200, h: 20 };
export const FLAGS = {
  readOnly: 1 << 0,
  required: 1 << 1,
  multiline: 1 << 12,
  radio: 1 << 15,
  combo: 1 << 17,
  edit: 1 << 18,
  multiSelect: 1 << 21,
  comb: 1 << 24,
};

/** Builds fields entry by entry, which pdf-lib's own form API would normalize. Values are red. */
class FormBuilder {
  constructor(readonly page) {}

  get acroForm() {
    return this.page.doc.catalog.getOrCreateAcroForm();
  }

  /** `rect` overrides parts of FIELD_RECT. */
  addWidget(entries, rect = {}) {
    const { x, y, w, h } = { ...FIELD_RECT, ...rect };
    return addAnnotation(this.page, {
      Subtype: "Widget",
      Rect: [x, PAGE_HEIGHT - y - h, x + w, PAGE_HEIGHT - y],
      F: 4,
      DA: PDFString.of("/Helv 12 Tf 1 0 0 rg"),
      ...entries,
    });
  }

  /** Adds a field that is its own widget. It is a text field by default. */
  addField(name, entries = {}, rect = {}) {
    const T = PDFHexString.fromText(name);
    this.acroForm.addField(this.addWidget({ FT: "Tx", T, ...entries }, rect));
  }

  /** Adds a field whose kids are `[entries, rect]` pairs. */
  addParent(name, entries, kids) {
    const { context } = this.page.doc;
    const parent = context.obj({ T: PDFString.of(name), ...entries });
    const Parent = context.register(parent);
    const Kids = kids.map(([kid, rect]) =>
      this.addWidget({ Parent, ...kid }, rect),
    );
    setEntries(parent, { Kids });
    this.acroForm.addField(Parent);
  }

  /** Adds a row of radio buttons, 100 points apart. */
  addRadioGroup(name, states, entries = {}, y = FIELD_RECT.y) {
    const kids = states.map((state, index) => [
      {
        AP: {
          N: { [state]: this.createAppearance("1 0 0 rg 0 0 20 20 re f") },
        },
      },
      { x: FIELD_RECT.x + 100 * index, y, w: 20 },
    ]);
    this.addParent(name, { FT: "Btn", Ff: FLAGS.radio, ...entries }, kids);
  }

  createAppearance(operators) {
    const { context } = this.page.doc;
    const entries = { Subtype: "Form", BBox: [0, 0, 20, 20] };
    return context.register(context.stream(operators, entries));
  }

  /** Prints text on the row of a field whose top is `y`. */
  printLabel(text, x, y) {
    this.page.drawText(text, { x, y: PAGE_HEIGHT - y - 14, size: 11 });
  }
}

/** Returns a PDF with one Letter page that `build(formBuilder, document)` fills. */
export function createFormPdf(build) {
  return createPdf((document) =>
    build(new FormBuilder(document.addPage([612, PAGE_HEIGHT])), document),
  );
}

export function createStrings(texts) {
  return texts.map((text) => PDFString.of(text));
}

/** Returns the options of a Job that sets `values`, by field name. */
export function createFillOptions(
  values,
  { locksForm = false, ...options } = {},
) {
  const editOps = Object.entries(values).map(([fieldName, value]) => ({
    type: "formValue",
    payload: { fieldName, value },
  }));
  if (locksForm) editOps.push({ type: "lockForm", payload: {} });
  return { editOps, ...options };
}
