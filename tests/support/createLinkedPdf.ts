import { PDFName, PDFString } from "pdf-lib";
import { createPdf } from "./createPdf";

const PAGE_COUNT = 3;

export function setEntries(dictionary, entries) {
  for (const [key, value] of Object.entries(entries))
    dictionary.set(PDFName.of(key), dictionary.context.obj(value));
}

function registerObject(context, entries) {
  return context.register(context.obj(entries));
}

/** Every page and form shares one resource dictionary, and each page draws one form on a hidden layer. */
function addContent({ context, catalog }, pages, font) {
  const resources = context.nextRef();
  const layers = pages.map(({ name }) =>
    registerObject(context, {
      Type: "OCG",
      Name: PDFString.of(`layer-${name}`),
    }),
  );
  const forms = pages.map(({ page, name }, index) => {
    const content = `/P <</MCID 0>> BDC BT /F1 48 Tf 72 680 Td (${name}) Tj ET EMC /X${index} Do`;
    setEntries(page.node, {
      Resources: resources,
      Contents: context.register(context.flateStream(content)),
    });
    const form = context.flateStream(`% drawing-${name}`, {
      Subtype: "Form",
      BBox: [0, 0, 1, 1],
      Resources: resources,
      OC: layers[index],
    });
    return [`X${index}`, context.register(form)];
  });
  context.assign(
    resources,
    context.obj({ Font: { F1: font.ref }, XObject: Object.fromEntries(forms) }),
  );
  setEntries(catalog, {
    OCProperties: { OCGs: layers, D: { OFF: layers, Order: layers } },
  });
}

/** Each page links to the next by name, and the last to the first. Every file uses the same names. */
function addLinks({ context, catalog }, pages) {
  pages.forEach(({ page }, index) => {
    const action = {
      S: "GoTo",
      D: PDFString.of(`target${(index + 1) % PAGE_COUNT}`),
    };
    page.node.addAnnot(
      registerObject(context, {
        Subtype: "Link",
        Rect: [0, 0, 50, 50],
        A: action,
      }),
    );
  });
  const names = pages.flatMap(({ page }, index) => [
    PDFString.of(`target${index}`),
    [page.ref, "Fit"],
  ]);
  setEntries(catalog, { Names: { Dests: { Names: names } } });
}

function addOutline({ context, catalog }, pages) {
  const root = context.nextRef();
  const items = pages.map(() => context.nextRef());
  pages.forEach(({ page, name }, index) => {
    const item = {
      Title: PDFString.of(`bookmark-${name}`),
      Dest: [page.ref, "Fit"],
      Parent: root,
      Prev: items[index - 1],
      Next: items[index + 1],
    };
    context.assign(items[index], context.obj(item));
  });
  context.assign(
    root,
    context.obj({ First: items[0], Last: items.at(-1), Count: items.length }),
  );
  setEntries(catalog, { Outlines: root });
}

function addTags({ context, catalog }, pages) {
  const root = context.nextRef();
  const elements = pages.map(({ page, name }, index) => {
    setEntries(page.node, { StructParents: index });
    return registerObject(context, {
      S: "P",
      P: root,
      Pg: page.ref,
      K: 0,
      ID: PDFString.of(`node${index}`),
      A: { O: "Table", Headers: [PDFString.of(`node${index}`)] },
      Alt: PDFString.of(`tag-${name}`),
    });
  });
  const parentTree = {
    Nums: elements.flatMap((element, index) => [index, [element]]),
  };
  context.assign(
    root,
    context.obj({
      Type: "StructTreeRoot",
      K: elements,
      ParentTree: parentTree,
    }),
  );
  setEntries(catalog, { StructTreeRoot: root });
}

function addFieldAndNote(document, { page, name }, index) {
  const field = document.getForm().createTextField(`form.field${index + 1}`);
  field.setText(`value-${name}`);
  field.addToPage(page, { x: 72, y: 500 });
  page.node.addAnnot(
    registerObject(document.context, {
      Subtype: "Text",
      Rect: [72, 400, 92, 420],
      P: page.ref,
      Contents: PDFString.of(`note-${name}`),
    }),
  );
}

/**
 * Returns a PDF whose pages `${prefix}1` to `${prefix}3` each have a drawing, layer, link,
 * bookmark, tag, field and note, named as in `note-A2`. `edit(document)` runs last.
 */
export function createLinkedPdf(prefix, edit?) {
  return createPdf(async (document, font) => {
    const pages = Array.from({ length: PAGE_COUNT }, (_, index) => ({
      page: document.addPage([612, 792]),
      name: `${prefix}${index + 1}`,
    }));
    pages.forEach((page, index) => addFieldAndNote(document, page, index));
    addLinks(document, pages);
    addOutline(document, pages);
    addTags(document, pages);
    addContent(document, pages, font);
    await document.attach(new TextEncoder().encode(prefix), "data.txt");
    await edit?.(document);
  });
}

export function signFirstField(document) {
  setEntries(document.getForm().getField("form.field1").acroField.dict, {
    FT: "Sig",
    V: { Type: "Sig", ByteRange: [0, 1, 2, 3], Contents: PDFString.of("0") },
  });
}
