import {
  getFieldLabelsQuery,
  getFormQuery,
} from "@sheaf/common/queries/formQueries";
import { PDFString } from "pdf-lib";
import { test as base, expect } from "../support/engineTest";
import { createFormPdf, FLAGS } from "../support/forms";

const HIDDEN_FLAG = 2;

const test = base.extend({
  readFields: ({ app, importFile }, use) =>
    use(async (build) => {
      const file = await importFile(await createFormPdf(build));
      return (await app.engine.runQuery(getFormQuery, file, null)).fields;
    }),
  readLabels: ({ app, importFile }, use) =>
    use(async (build) => {
      const file = await importFile(await createFormPdf(build));
      return Object.values(
        await app.engine.runQuery(getFieldLabelsQuery, file, { pageIndex: 0 }),
      );
    }),
});

/** Adds fields to a grid whose rows are "ab" and "cd", in the order of `names`. */
function addGrid(form, names) {
  for (const name of names) {
    const index = "abcd".indexOf(name);
    form.addField(
      name,
      {},
      { x: index % 2 ? 350 : 100, y: index < 2 ? 100 : 140 },
    );
  }
}

test("fields stored out of order are read by rows", async ({ readFields }) => {
  const fields = await readFields((form) => addGrid(form, "dacb"));

  expect(fields.map(({ name }) => name).join("")).toBe("abcd");
});

test("fields that the author ordered by columns keep that order", async ({
  readFields,
}) => {
  const fields = await readFields((form) => addGrid(form, "acbd"));

  expect(fields.map(({ name }) => name).join("")).toBe("acbd");
});

test("a widget in a file with no /AcroForm is offered", async ({
  readFields,
}) => {
  const fields = await readFields((form) =>
    form.addWidget({ FT: "Tx", T: PDFString.of("name") }),
  );

  expect(fields).toMatchObject([{ name: "name" }]);
});

test("a hidden field is not offered", async ({ readFields }) => {
  expect(
    await readFields((form) => form.addField("name", { F: HIDDEN_FLAG })),
  ).toEqual([]);
});

test("a field inherits its type, flags and limit from its parent", async ({
  readFields,
}) => {
  const entries = { FT: "Tx", Ff: FLAGS.required | FLAGS.comb, MaxLen: 4 };

  const fields = await readFields((form) =>
    form.addParent("card", entries, [[{ T: PDFString.of("pin") }]]),
  );

  expect(fields).toMatchObject([
    {
      name: "card.pin",
      kind: "text",
      isRequired: true,
      isComb: true,
      maxLength: 4,
    },
  ]);
});

test("check boxes with one name and different states exclude each other", async ({
  readFields,
}) => {
  const fields = await readFields((form) =>
    form.addRadioGroup("pets", ["Yes", "No"], { Ff: 0 }),
  );

  expect(fields).toMatchObject([{ kind: "radioGroup" }]);
});

test("a format script gives its date pattern without being run", async ({
  readFields,
}) => {
  const JS = PDFString.of(
    'event.value = "ran"; AFDate_FormatEx("dd/mm/yyyy");',
  );

  const fields = await readFields((form) =>
    form.addField("date", { AA: { F: { S: "JavaScript", JS } } }),
  );

  expect(fields).toMatchObject([{ datePattern: "dd/mm/yyyy", value: "" }]);
});

for (const [source, name, entries, printed, expected] of [
  [
    "its tooltip",
    "f1",
    { TU: PDFString.of("Legal name") },
    ["Name", 100, 100],
    "Legal name",
  ],
  ["the text on its left", "f1", {}, ["Total: . . . . .", 40, 100], "Total"],
  ["the text above it", "f1", {}, ["Street", 150, 82], "Street"],
  ["its name", "form[0].post_code[0]", {}, ["Elsewhere", 40, 400], "post code"],
]) {
  test(`a field is labelled by ${source}`, async ({ readLabels }) => {
    const labels = await readLabels((form) => {
      form.addField(name, entries);
      form.printLabel(...printed);
    });

    expect(labels).toMatchObject([{ label: expected }]);
  });
}

test("every cell of a table is labelled by its column's heading", async ({
  readLabels,
}) => {
  const headings = ["Name", "Age", "City"];

  const labels = await readLabels((form) => {
    for (const [index, heading] of headings.entries()) {
      const x = 100 + index * 110;
      form.printLabel(heading, x, 82);
      for (const y of [100, 120])
        form.addField(`f${x}_${y}`, {}, { x, y, w: 100, h: 20 });
    }
  });

  expect(labels.map(({ label }) => label)).toEqual([
    "Name",
    "Name",
    "Age",
    "Age",
    "City",
    "City",
  ]);
});

test("a label that wraps is read from the start of its sentence", async ({
  readLabels,
}) => {
  const labels = await readLabels((form) => {
    form.addField("f1");
    form.printLabel("Deductions. Enter", 40, 88);
    form.printLabel("the result here", 40, 100);
  });

  expect(labels).toMatchObject([
    { label: "Deductions. Enter the result here" },
  ]);
});

test("the second field of a row shares the row's only label", async ({
  readLabels,
}) => {
  const labels = await readLabels((form) => {
    form.addField("f1", {}, { x: 150, w: 50 });
    form.addField("f2", {}, { x: 210, w: 50 });
    form.printLabel("Phone", 100, 100);
  });

  expect(labels).toMatchObject([{ label: "Phone" }, { label: "Phone" }]);
});

test("radio buttons share their question and have their own captions", async ({
  readLabels,
}) => {
  const labels = await readLabels((form) => {
    form.addRadioGroup("r1", ["0", "1"]);
    form.printLabel("Any pets?", 80, 100);
    form.printLabel("Yes", 175, 100);
    form.printLabel("No", 275, 100);
  });

  expect(labels).toEqual([
    { label: "Any pets?", caption: "Yes" },
    { label: "Any pets?", caption: "No" },
  ]);
});
