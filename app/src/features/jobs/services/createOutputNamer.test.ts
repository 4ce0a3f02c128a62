import { createOutputNamer } from "./createOutputNamer";

test.each([
  ["Report.PDF", "merged", { extension: "pdf" }, "Report (merged).pdf"],
  [
    "Report (merged).pdf",
    "merged",
    { extension: "pdf" },
    "Report (merged).pdf",
  ],
  ["Report.pdf", "", { extension: "docx" }, "Report.docx"],
  [
    "Book.pdf",
    "split",
    { extension: "pdf", label: "Input/Output" },
    "Book (Input Output).pdf",
  ],
])(
  "input %j with suffix %j and output %j is named %j",
  (inputName, nameSuffix, output, expected) => {
    expect(createOutputNamer([inputName], nameSuffix)(output)).toBe(expected);
  },
);

test("outputs with the same label get distinct names", () => {
  const nameOutput = createOutputNamer(["Book.pdf"], "");
  const output = { extension: "pdf", label: "Notes" };

  expect([nameOutput(output), nameOutput(output)]).toEqual([
    "Book (Notes).pdf",
    "Book (Notes) (2).pdf",
  ]);
});
