import { TOOLS } from "./catalog";
import { TOOL_IDS } from "./toolIds";
import { findOptionIssues } from "./validateOptions";

test("every tool id has one definition", () => {
  expect(TOOLS.map(({ id }) => id)).toEqual(TOOL_IDS);
});

test("the catalogue has 82 distinct tools", () => {
  expect(new Set(TOOL_IDS).size).toBe(82);
});

test.each([
  ["pdfTools", 19, "merge"],
  ["editAndSign", 9, "edit"],
  ["convertToPdf", 15, "word-to-pdf"],
  ["convertFromPdf", 15, "pdf-to-word"],
  ["readAndListen", 3, "view"],
  ["image", 15, "compress-image"],
  ["utilities", 6, "qr-code"],
])(
  "category %s has %i tools and starts with %s",
  (category, toolCount, firstToolId) => {
    const tools = TOOLS.filter((tool) => tool.category === category);

    expect(tools).toHaveLength(toolCount);
    expect(tools[0].id).toBe(firstToolId);
  },
);

test("only two converters and two lookups need the server", () => {
  expect(TOOLS.filter(({ remote }) => remote).map(({ id }) => id)).toEqual([
    "powerpoint-to-pdf",
    "any-to-pdf",
    "ip-location",
    "dns-lookup",
  ]);
});

const INPUT = {
  id: "input",
  name: "Report.pdf",
  mimeType: "application/pdf",
  sizeBytes: 5_000_000,
  pageCount: 10,
  encrypted: false,
  password: null,
  hasOutline: false,
  hasDigitalSignature: false,
};

test("defaults are valid, except where a tool needs a value from the user", () => {
  const issues = TOOLS.flatMap((tool) =>
    findOptionIssues(tool, {}, [INPUT]).map(
      ({ code }) => `${tool.id}: ${code}`,
    ),
  );

  expect(issues).toEqual([
    "extract-pages: PAGE_RANGES_EMPTY",
    "remove-pages: PAGE_RANGES_EMPTY",
    "edit: INVALID_OPTION",
    "sign: INVALID_OPTION",
    "fill-forms: INVALID_OPTION",
    "redact: NOTHING_MARKED",
    "protect: PASSWORD_TOO_SHORT",
    "unlock: NOT_ENCRYPTED",
    "powerpoint-to-pdf: CONSENT_REQUIRED",
    "any-to-pdf: CONSENT_REQUIRED",
    "qr-code: QR_TEXT_EMPTY",
  ]);
});

test("every choice that a form offers is valid for its schema", () => {
  const invalidChoices = TOOLS.flatMap(({ id, fields, optionsSchema }) =>
    fields.flatMap(({ name, values = [] }) =>
      values
        .filter((value) =>
          optionsSchema
            .safeParse({ [name]: value })
            .error?.issues.some(({ path }) => path[0] === name),
        )
        .map((value) => `${id}.${name}: ${value}`),
    ),
  );

  expect(invalidChoices).toEqual([]);
});
