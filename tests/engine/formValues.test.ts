import { PDFDocument, PDFString } from "pdf-lib";
import { setEntries } from "../support/createLinkedPdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";
import { findRedRect } from "../support/editOps";
import { encryptPdf } from "../support/encryptPdf";
import {
  createFillOptions,
  createFormPdf,
  createStrings,
  FLAGS,
} from "../support/forms";
import { expect, test } from "../support/formTest";
import { addSignatureField } from "../support/layoutFixtures";
import { readWidgetValues } from "../support/readNavigation";
import { openPdf, readPages, readPageTexts } from "../support/readPdf";

const COUNTRIES = [
  createStrings(["PL", "Poland"]),
  createStrings(["ES", "Spain"]),
];
const DROP_DOWN = { FT: "Ch", Ff: FLAGS.combo, Opt: COUNTRIES };

async function loadForm(bytes) {
  return (await PDFDocument.load(bytes)).getForm();
}

for (const [title, entries, value, expected] of [
  ["text", {}, "Zofia č 你好", "Zofia č 你好"],
  ["several lines", { Ff: FLAGS.multiline }, "a\r\nb", "a\nb"],
  ["a line break pasted into one line", {}, "a\nb", "a b"],
  ["PDF syntax", {}, ") Tj \\ (", ") Tj \\ ("],
  ["a check box", { FT: "Btn" }, true, "Yes"],
  ["a drop-down's label", DROP_DOWN, "Spain", ["ES"]],
  [
    "custom text in a drop-down",
    { ...DROP_DOWN, Ff: FLAGS.combo | FLAGS.edit },
    "Peru",
    ["Peru"],
  ],
  [
    "a multiple selection",
    { ...DROP_DOWN, Ff: FLAGS.multiSelect },
    ["PL", "ES"],
    ["PL", "ES"],
  ],
]) {
  test(`filling ${title} stores ${JSON.stringify(expected)}`, async ({
    fillForm,
  }) => {
    const bytes = await fillForm((form) => form.addField("field", entries), {
      field: value,
    });

    expect(await readWidgetValues(bytes)).toEqual({ field: expected });
  });
}

for (const [code, entries, values] of [
  ["FIELD_NOT_FOUND", {}, { other: "a" }],
  ["FIELD_READ_ONLY", { Ff: FLAGS.readOnly }, { field: "a" }],
  ["FIELD_VALUE_TOO_LONG", { MaxLen: 2 }, { field: "abc" }],
  ["FIELD_VALUE_INVALID", DROP_DOWN, { field: "Peru" }],
]) {
  test(`a value that the form does not allow fails with ${code}`, async ({
    fillForm,
  }) => {
    await expect(
      fillForm((form) => form.addField("field", entries), values),
    ).rejects.toMatchObject({ code });
  });
}

test.describe("an option that shares its export value", () => {
  const Opt = [createStrings(["10", "Small"]), createStrings(["10", "Medium"])];
  const buildForm = (form) => form.addField("size", { ...DROP_DOWN, Opt });

  test("stores that value", async ({ fillForm }) => {
    const bytes = await fillForm(buildForm, { size: "Medium" });

    expect((await loadForm(bytes)).getDropdown("size").getSelected()).toEqual([
      "10",
    ]);
  });

  test("shows its own label", async ({ fillForm }) => {
    const bytes = await fillForm(
      buildForm,
      { size: "Medium" },
      { locksForm: true },
    );

    expect(await readPageTexts(bytes)).toEqual(["Medium"]);
  });

  test("can be changed to the other one in a later save", async ({
    fillForm,
    runTool,
  }) => {
    const input = await fillForm(buildForm, { size: "Medium" });

    const { bytes } = await runTool(
      "fill-forms",
      [input],
      createFillOptions({ size: "Small" }, { locksForm: true }),
    );

    expect(await readPageTexts(bytes)).toEqual(["Small"]);
  });
});

test("locking keeps a chosen radio button whose /AS names no state", async ({
  fillForm,
}) => {
  const bytes = await fillForm(
    (form) => {
      const N = { Oui: form.createAppearance("1 0 0 rg 0 0 20 20 re f") };
      form.addParent("answer", { FT: "Btn", Ff: FLAGS.radio, V: "Oui" }, [
        [{ AS: "O?i", AP: { N } }, { w: 20 }],
      ]);
    },
    {},
    { locksForm: true },
  );

  expect(await findRedRect(bytes)).not.toBeNull();
});

test("a field is addressed by its fully qualified name", async ({
  fillForm,
}) => {
  const bytes = await fillForm(
    (form) =>
      form.addParent("home", { FT: "Tx" }, [[{ T: PDFString.of("city") }]]),
    { "home.city": "Gdańsk" },
  );

  expect(await readWidgetValues(bytes)).toEqual({ "home.city": "Gdańsk" });
});

test("a radio button is chosen by its export value", async ({ fillForm }) => {
  const Opt = createStrings(["Small", "Large"]);

  const bytes = await fillForm(
    (form) => form.addRadioGroup("size", ["0", "1"], { Opt }),
    { size: "Large" },
  );

  expect((await loadForm(bytes)).getRadioGroup("size").getSelected()).toBe(
    "Large",
  );
});

test("a field missing from /Fields is filled and listed there", async ({
  fillForm,
}) => {
  const bytes = await fillForm(
    (form) => form.addWidget({ FT: "Tx", T: PDFString.of("name") }),
    { name: "Zofia" },
  );

  expect((await loadForm(bytes)).getTextField("name").getText()).toBe("Zofia");
});

test("no copy of an overwritten value stays in the file", async ({
  fillForm,
}) => {
  const V = PDFString.of("OldSecret");

  const bytes = await fillForm(
    (form) => {
      const N = form.createAppearance("BT (OldSecret) Tj ET");
      form.addField("name", { V, DV: V, RV: V, AP: { N } });
    },
    { name: "New" },
  );

  expect(
    bytes.toString("latin1") + (await dumpPdfObjects(bytes)),
  ).not.toContain("OldSecret");
});

test("the XFA copy and the usage rights of a filled form are removed", async ({
  fillForm,
}) => {
  const bytes = await fillForm(
    (form, { catalog }) => {
      form.addField("name");
      setEntries(form.acroForm.dict, { XFA: [] });
      setEntries(catalog, { Perms: { UR3: { Type: "Sig" } } });
    },
    { name: "Zofia" },
  );

  const { catalog } = await PDFDocument.load(bytes);
  expect(`${catalog}${catalog.AcroForm()}`).not.toMatch(/XFA|Perms/);
});

test("an XFA-only form fails with XFA_ONLY_FORM", async ({ fillForm }) => {
  await expect(
    fillForm((form) => setEntries(form.acroForm.dict, { XFA: [] }), {
      name: "Zofia",
    }),
  ).rejects.toMatchObject({ code: "XFA_ONLY_FORM" });
});

test("locking turns new and existing values into page text", async ({
  fillForm,
}) => {
  const bytes = await fillForm(
    (form) => {
      form.addField("name");
      form.addField("city", { V: PDFString.of("Oslo") }, { y: 140 });
    },
    { name: "Жанна" },
    { locksForm: true },
  );

  expect(await readWidgetValues(bytes)).toEqual({});
  expect((await readPageTexts(bytes))[0]).toMatch(/^Жанна ?Oslo$/);
});

test("a filled form keeps its password", async ({ runTool }) => {
  const password = "abc12345";
  const input = await encryptPdf(
    await createFormPdf((form) => form.addField("name")),
    password,
  );

  const { bytes } = await runTool(
    "fill-forms",
    [input],
    createFillOptions({ name: "Zofia" }),
    { password },
  );

  await expect(openPdf(bytes)).rejects.toThrow("password");
  const [page] = await readPages(bytes, password);
  expect(await page.getAnnotations()).toMatchObject([{ fieldValue: "Zofia" }]);
});

test.describe("a digitally signed form", () => {
  function buildSignedForm(form, document) {
    form.addField("name", { V: PDFString.of("Old") });
    addSignatureField(form.page, document);
  }

  test("keeps its signed bytes when a value changes", async ({ runTool }) => {
    const input = await createFormPdf(buildSignedForm);

    const { bytes } = await runTool(
      "fill-forms",
      [input],
      createFillOptions({ name: "New" }),
    );

    expect(bytes.subarray(0, input.length).equals(input)).toBe(true);
    expect(await readWidgetValues(bytes)).toMatchObject({ name: "New" });
  });

  test("is not locked without consent", async ({ fillForm }) => {
    await expect(
      fillForm(buildSignedForm, { name: "New" }, { locksForm: true }),
    ).rejects.toMatchObject({ code: "SIGNATURE_WOULD_BREAK" });
  });

  test("refuses a field that its signature locks", async ({ fillForm }) => {
    function buildLockedForm(form) {
      form.addField("name");
      form.addField("signer", {
        FT: "Sig",
        V: { Type: "Sig" },
        Lock: { Action: "All" },
      });
    }

    await expect(
      fillForm(buildLockedForm, { name: "New" }),
    ).rejects.toMatchObject({ code: "FIELD_READ_ONLY" });
  });
});
