import { getPathPolylines } from "@sheaf/common/editor/parsePath";
import { getBoundingRect, getRectCenter } from "@sheaf/common/geometry/rects";
import { layoutTextQuery } from "@sheaf/common/queries/editorQueries";
import { createPdf } from "../support/createPdf";
import { createEditOp, findRedRect, RED } from "../support/editOps";
import { test as engineTest, expect } from "../support/engineTest";
import { readPageTexts } from "../support/readPdf";

const RECT = { x: 10, y: 10, w: 180, h: 30 };
const LINE_HEIGHT = 12;

const createBlankPdf = () =>
  createPdf((document) => document.addPage([200, 60]));

const test = engineTest.extend({
  layoutText: async ({ app, importFile }, use) => {
    const file = await importFile(await createBlankPdf());
    await use((text, options = {}) =>
      app.engine.runQuery(layoutTextQuery, file, {
        text,
        fontFamily: "sans",
        fontSize: 10,
        ...options,
      }),
    );
  },
  saveTexts: ({ runTool }, use) =>
    use(async (...payloads) => {
      const editOps = payloads.map((payload) =>
        createEditOp("text", RECT, payload),
      );
      return (await runTool("edit", [await createBlankPdf()], { editOps }))
        .bytes;
    }),
});

function listFontNames(bytes) {
  return [
    ...bytes.toString("latin1").matchAll(/\/FontName \/[A-Z]{6}\+([\w-]+)/g),
  ].map(([, name]) => name);
}

const SAMPLES = {
  Latin: "Zażółć office Việt",
  Greek: "Καλημέρα κόσμε",
  Cyrillic: "Съешь ещё",
  Arabic: "السلام عَلَيكم",
  Hebrew: "שלום עולם",
  Devanagari: "हिन्दी क्षत्रिय धर्म",
  Thai: "น้ำที่ดื่มได้",
  Chinese: "简体中文與繁體",
  Japanese: "こんにちは世界",
  Korean: "안녕하세요 세계",
};

for (const [script, text] of Object.entries(SAMPLES)) {
  test(`${script} is saved as visible, searchable text`, async ({
    saveTexts,
  }) => {
    const bytes = await saveTexts({ text, color: RED });

    expect(await readPageTexts(bytes)).toEqual([text]);
    expect((await findRedRect(bytes)).w).toBeGreaterThan(35);
  });
}

test("one word adds under 5 KB", async ({ saveTexts }) => {
  const bytes = await saveTexts({ text: "Zofia" });

  expect(bytes.length - (await createBlankPdf()).length).toBeLessThan(5000);
});

test("each style's font is embedded once", async ({ saveTexts }) => {
  const bytes = await saveTexts(
    { text: "a" },
    { text: "b", fontFamily: "serif", italic: true },
    { text: "c", fontFamily: "mono", bold: true },
    { text: "d" },
  );

  expect(listFontNames(bytes)).toEqual([
    "Arimo-Regular",
    "Tinos-Italic",
    "Cousine-Bold",
  ]);
});

test("Han characters beside kana take their Japanese forms", async ({
  saveTexts,
}) => {
  expect(listFontNames(await saveTexts({ text: "直す" }))).toEqual([
    "NotoSansJP-Regular",
  ]);
});

test("PDF syntax in text stays text", async ({ saveTexts }) => {
  const text = ") Tj ET Q \\ <41>";

  expect(await readPageTexts(await saveTexts({ text }))).toEqual([text]);
});

test("the preview reports the characters that no font covers", async ({
  layoutText,
}) => {
  expect((await layoutText("a ☐ ❤️ ₹ ሀ\n")).missingCharacters).toEqual(["ሀ"]);
});

test("saving a character that no font covers fails and names it", async ({
  saveTexts,
}) => {
  await expect(saveTexts({ text: "aሀ" })).rejects.toMatchObject({
    code: "UNSUPPORTED_CHARACTERS",
    details: { characters: "ሀ" },
  });
});

test("lines wrap between words at the box's width", async ({ layoutText }) => {
  const { width, height } = await layoutText("aaa bbb ccc", {
    fontFamily: "mono",
    boxWidth: 55,
  });

  expect([Math.round(width), height]).toEqual([42, 2 * LINE_HEIGHT]);
});

test("a word wider than the box breaks between letters", async ({
  layoutText,
}) => {
  expect(
    (await layoutText("abcdefghij", { boxWidth: 20 })).width,
  ).toBeLessThanOrEqual(20);
});

test("Thai wraps between words", async ({ layoutText }) => {
  const { width } = await layoutText("ประเทศ");

  expect(
    (await layoutText("ประเทศสวย", { boxWidth: width + 10 })).width,
  ).toBeCloseTo(width, 0);
});

test("text does not wrap in a box of its own width", async ({ layoutText }) => {
  const { width } = await layoutText("To AVA, with love");

  expect(
    (await layoutText("To AVA, with love", { boxWidth: width })).height,
  ).toBe(LINE_HEIGHT);
});

test("every kind of line ending starts one line", async ({ layoutText }) => {
  expect((await layoutText("a\r\nb\rc\n\nd")).height).toBe(5 * LINE_HEIGHT);
});

test("Arabic letters join", async ({ layoutText }) => {
  const [word, letter] = [await layoutText("ببب"), await layoutText("ب")];

  expect(word.width).toBeLessThan(2 * letter.width);
});

test("a number after a Hebrew word is drawn to its left, in reading order", async ({
  layoutText,
}) => {
  const [line, number] = [await layoutText("שנת 12"), await layoutText("12")];

  expect(line.path.startsWith(number.path)).toBe(true);
});

for (const text of ["III", "II/I"]) {
  test(`"${text}" fills the cells of a comb around its printed slash`, async ({
    layoutText,
  }) => {
    const { path } = await layoutText(text, {
      cellWidth: 20,
      printedCellIndexes: [2],
    });
    const centers = getPathPolylines(path).map((points) =>
      getRectCenter(getBoundingRect(points)),
    );

    expect(centers.map(({ x }) => Math.round(x))).toEqual([10, 30, 70]);
  });
}

test("Cyrillic in Caladea falls back to the serif font", async ({
  saveTexts,
}) => {
  const bytes = await saveTexts({ text: "Привет", fontFamily: "caladea" });

  expect(listFontNames(bytes)).toEqual([expect.stringContaining("Tinos")]);
});
