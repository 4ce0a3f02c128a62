import Papa from "papaparse";
import { expect, test } from "../support/browserPdfTest";

const PROSE =
  "Notwithstanding considerable disagreement among the representatives, the Harbour Authority reviews its mooring charges every spring and publishes comprehensive documentation before the first boats arrive. Administrative responsibilities – including environmental monitoring – remain with Northumberland County Council throughout the season.";
const TRANSACTIONS = [
  ["Date", "Details", "Paid out", "Balance"],
  ["01 Mar 2024", "Harbour Cafe", "6.20", "993.80"],
  ["", "Chandlery", "40.00", "953.80"],
  ["", "Fuel", "50.00", "903.80"],
  ["", "Ice", "3.00", "900.80"],
];

function formatTable(rows) {
  return `<table>${rows.map((row) => `<tr><td>${row.join("<td>")}`).join("")}</table>`;
}

function formatList(items) {
  return `<ul><li>${items.join("<li>")}</ul>`;
}

function formatSideBySide(...cells) {
  return formatTable([cells]);
}

function listLines(text) {
  return text.split("\n").filter((line) => line !== "");
}

function parseTables(csv) {
  return csv
    .trimEnd()
    .split(/\r?\n\r?\n/)
    .map((table) => Papa.parse(table, { delimiter: "," }).data);
}

for (const [fontSize, paragraphCount] of [
  [10, 2],
  [11, 6],
  [12, 3],
  [13, 5],
]) {
  test(`three justified columns at ${fontSize} points are paragraphs`, async ({
    convertHtml,
  }) => {
    const paragraphs = Array(paragraphCount).fill(PROSE);

    const text = await convertHtml(
      "pdf-to-text",
      `<style>p { margin: 0; text-indent: 1em }</style><div style="columns: 3; text-align: justify; font-size: ${fontSize}pt"><p>${paragraphs.join("<p>")}</div>`,
    );

    expect(listLines(text)).toEqual(paragraphs);
  });
}

test("a dash that wraps to the start of a line is no bullet", async ({
  convertHtml,
}) => {
  const lines = [
    "The harbour authority reviews all of its charges",
    "every spring and publishes the complete document",
    "– with its tables – before the first boats arrive.",
  ];

  const text = await convertHtml("pdf-to-text", lines.join("<br>"));

  expect(text.trim()).toBe(lines.join(" "));
});

test("a compound keeps its hyphen in a document without hyphenation", async ({
  convertHtml,
}) => {
  const lines = Array(30).fill(
    "and the boats of the season arrive at the quay with a",
  );

  const text = await convertHtml(
    "pdf-to-text",
    [
      ...lines,
      "crew that is paid by the day and is mostly self-",
      "employed.",
    ].join("<br>"),
  );

  expect(text).toContain("self-employed");
});

test("a sidebar is read before the main column", async ({ convertHtml }) => {
  const duties = [
    "Led a team of six engineers who rebuilt the booking system",
    "Introduced weekly releases",
    "Mentored four graduates",
  ];

  const text = await convertHtml(
    "pdf-to-text",
    formatSideBySide(
      `<h3>Contact</h3><p>ana@example.com<br>Bristol, UK</p><h3>Skills</h3>${formatList(["Python", "SQL", "Leadership"])}`,
      `<h1>Ana Ruiz</h1><h2>Experience</h2><p><b>Manager, Skyline</b><span style="float: right">2019 – present</span></p>${formatList(duties)}`,
    ),
  );

  expect(listLines(text).slice(0, 9)).toEqual([
    "Contact",
    "ana@example.com",
    "Bristol, UK",
    "Skills",
    "• Python",
    "• SQL",
    "• Leadership",
    "Ana Ruiz",
    "Experience",
  ]);
});

test("a floated date stays in its line at the end of a column", async ({
  convertHtml,
}) => {
  const text = await convertHtml(
    "pdf-to-text",
    `<p>${PROSE}</p><p>BSc Physics<span style="float: right">2008 – 2012</span><br>University of Seville</p>`,
  );

  expect(listLines(text).slice(1)).toEqual([
    "BSc Physics\t2008 – 2012",
    "University of Seville",
  ]);
});

test("two lists side by side each follow their heading", async ({
  convertHtml,
}) => {
  const text = await convertHtml(
    "pdf-to-text",
    `<style>td { font-size: 22pt }</style>${formatSideBySide(
      `<h3>Pros</h3>${formatList(["Cost", "Speed", "Support"])}`,
      `<h3>Cons</h3>${formatList(["Contract", "Training", "Choice"])}`,
    )}`,
  );

  expect(listLines(text)).toEqual([
    "Pros",
    "• Cost",
    "• Speed",
    "• Support",
    "Cons",
    "• Contract",
    "• Training",
    "• Choice",
  ]);
});

test("two tables side by side are read from left to right", async ({
  convertHtml,
}) => {
  const earnings = [
    ["Earnings", "Amount"],
    ["Basic pay", "2,480.00"],
    ["Overtime", "290.63"],
  ];
  const deductions = [
    ["Deductions", "Amount"],
    ["Income tax", "374.60"],
    ["Pension", "146.03"],
    ["Union", "12.00"],
  ];

  const csv = await convertHtml(
    "pdf-to-csv",
    `${formatSideBySide(formatTable(earnings), formatTable(deductions))}<h2 align="right">Net pay 2,238.00</h2>`,
  );

  expect(parseTables(csv)).toEqual([earnings, deductions]);
});

test("a statement's address, summary and transactions stay apart", async ({
  convertHtml,
}) => {
  const summary = [
    ["Sort code", "20-11-43"],
    ["Account number", "00412877"],
    ["Opening balance", "1,000.00"],
  ];

  const csv = await convertHtml(
    "pdf-to-csv",
    `${formatSideBySide("Ms A Jones<br>14 Elm Road<br>Leeds LS1 4AB", formatTable(summary))}<h2>Activity</h2>${formatTable(TRANSACTIONS)}`,
  );

  expect(parseTables(csv)).toEqual([summary, TRANSACTIONS]);
});

test("a date that nearly touches the next cell stays in its column", async ({
  convertHtml,
}) => {
  const csv = await convertHtml(
    "pdf-to-csv",
    `<style>td:first-child { width: 1pt; padding-right: 0; white-space: nowrap } td:nth-child(2) { padding-left: 4.5pt }</style>${formatTable([["", ...TRANSACTIONS[0].slice(1)], ...TRANSACTIONS.slice(1)])}`,
  );

  expect(parseTables(csv)[0].slice(1)).toEqual(TRANSACTIONS.slice(1));
});

test("a boxed table follows its heading", async ({ convertHtml }) => {
  const dates = [
    ["4 May", "Plant sale"],
    ["18 May", "Quiz night"],
    ["2 June", "Summer fair"],
  ];

  const text = await convertHtml(
    "pdf-to-text",
    `<div style="float: right; width: 35%; margin-left: 20pt"><h3>Dates</h3>${formatTable(dates)}</div><h2>Editorial</h2><p>${PROSE.repeat(3)}</p>`,
  );

  expect(text).toContain("Dates\n\n4 May\tPlant sale");
});

for (const numbers of [
  ["3.1", "3.2", "3.3"],
  ["(A)", "(B)", "(C)"],
]) {
  test(`clauses numbered ${numbers[0]} are no table`, async ({
    convertHtml,
  }) => {
    const rows = numbers.map((number) => [
      number,
      "The owner shall report each arrival.",
    ]);

    await expect(
      convertHtml(
        "pdf-to-csv",
        `<style>td:first-child { width: 25pt }</style>${formatTable(rows)}`,
      ),
    ).rejects.toMatchObject({ code: "NO_TABLES_FOUND" });
  });
}

for (const [name, lines] of [
  [
    "a roman numeral after a conjunction",
    [
      "(i) the law on health and safety at work; and",
      "(ii) the law on the protection of personal data.",
    ],
  ],
  [
    "a footnote's number",
    [
      "1 See the schedule on dues, which the parties may amend in writing at any time during the term of the lease.",
      "2 See the schedule on berths, which the parties may amend in writing at any time during the term of the lease.",
    ],
  ],
]) {
  test(`${name} starts a paragraph`, async ({ convertHtml }) => {
    const text = await convertHtml("pdf-to-text", lines.join("<br>"));

    expect(listLines(text)).toEqual(lines);
  });
}
