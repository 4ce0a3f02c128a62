import { setEntries } from "../support/createLinkedPdf";
import { createEditOp, RED } from "../support/editOps";
import { expect, test } from "../support/engineTest";
import { findPixelBounds, getPixel, isBlack } from "../support/pixels";
import { createRawPdf, readStoredText } from "../support/rawPdf";
import { readWidgetValues } from "../support/readNavigation";
import { readPageTexts, renderPdfPage } from "../support/readPdf";
import { COVER_OPTIONS, TOP_HALF } from "../support/removalFixtures";

test("a box that overlaps only the descenders of the line above keeps that line", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage, fonts }) =>
    addPage("BT /F 20 Tf 50 500 Td (gypsy jig) Tj 0 -20 Td (SECRET) Tj ET", {
      Font: fonts,
    }),
  );

  const { bytes } = await runTool(
    "edit",
    [input],
    COVER_OPTIONS.edit({ x: 40, y: 102, w: 200, h: 24 }),
  );

  expect(await readPageTexts(bytes)).toEqual(["gypsy jig"]);
});

test("a white-out removes the field that it covers and keeps the others", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ document, addPage }) => {
    const page = addPage("", {});
    for (const [name, value, y] of [
      ["upper", "SECRET", 500],
      ["lower", "public", 100],
    ]) {
      const field = document.getForm().createTextField(name);
      field.setText(value);
      field.addToPage(page, { x: 50, y });
    }
  });

  const { bytes } = await runTool(
    "edit",
    [input],
    COVER_OPTIONS.edit(TOP_HALF),
  );

  expect(await readWidgetValues(bytes)).toEqual({ lower: "public" });
  expect(await readStoredText(bytes)).not.toContain("SECRET");
});

function createNestedFormPdf() {
  return createRawPdf(({ addPage, addForm, fonts }) => {
    const content =
      "1 0 0 rg 0 400 600 200 re f 0 g BT /F 20 Tf 50 500 Td [(SECRET) -14000 (public)] TJ ET";
    const Inner = addForm(content, { Font: fonts });
    addPage("/Outer Do", {
      XObject: { Outer: addForm("/Inner Do", { XObject: { Inner } }) },
    });
  });
}

test("replacing part of a text run in nested forms keeps the rest and the background", async ({
  runTool,
}) => {
  const replacedArea = { page: 1, rect: { x: 48, y: 80, w: 90, h: 26 } };
  const editOps = [
    createEditOp(
      "text",
      { x: 50, y: 400, w: 90, h: 26 },
      { text: "new", replacedArea },
    ),
  ];

  const { bytes } = await runTool("edit", [await createNestedFormPdf()], {
    editOps,
  });

  expect(await readPageTexts(bytes)).toEqual(["public new"]);
  expect(await readStoredText(bytes)).not.toContain("SECRET");
  expect(getPixel(await renderPdfPage(bytes), 90, 93)).toEqual([
    255, 0, 0, 255,
  ]);
});

/** Replaces the first word of a form that `content` draws as /Form. */
async function replaceInForm(runTool, content) {
  const input = await createRawPdf(
    ({ document, addPage, addForm, addObject, fonts }) => {
      const Hidden = addObject({ Type: "OCG" });
      setEntries(document.catalog, {
        OCProperties: { OCGs: [Hidden], D: { OFF: [Hidden] } },
      });
      addPage(content, {
        XObject: {
          Form: addForm("BT /F 20 Tf 50 500 Td (SECRET  public) Tj ET", {
            Font: fonts,
          }),
        },
        ExtGState: { Faint: { ca: 0.3 } },
        Properties: { Hidden },
      });
    },
  );
  const replacedArea = { page: 1, rect: { x: 48, y: 80, w: 90, h: 26 } };
  const payload = { text: "new", color: RED, replacedArea };
  const editOps = [
    createEditOp("text", { x: 50, y: 400, w: 90, h: 26 }, payload),
  ];
  return (await runTool("edit", [input], { editOps })).bytes;
}

test("replacing text in a form that a page draws twice keeps the other copy", async ({
  runTool,
}) => {
  const bytes = await replaceInForm(
    runTool,
    "/Form Do 1 0 0 1 0 -100 cm /Form Do",
  );

  expect((await readPageTexts(bytes))[0]).toMatch(
    /^public ?SECRET public new$/,
  );
});

for (const [description, content] of Object.entries({
  translucent: "/Faint gs /Form Do",
  hidden: "/OC /Hidden BDC /Form Do EMC",
}))
  test(`the rest of a replaced text run in a ${description} form stays ${description}`, async ({
    runTool,
  }) => {
    const bytes = await replaceInForm(runTool, content);

    expect(await readStoredText(bytes)).toContain("public");
    expect(findPixelBounds(await renderPdfPage(bytes), isBlack)).toBeNull();
  });

test("cropping removes the outside part of a text run in nested forms", async ({
  runTool,
}) => {
  const { bytes } = await runTool("crop", [await createNestedFormPdf()], {
    box: { x: 0.5, y: 0, w: 0.5, h: 1 },
  });

  expect(await readPageTexts(bytes)).toEqual(["public"]);
  expect(await readStoredText(bytes)).not.toContain("SECRET");
});

test("a slanted picture loses no pixel outside the box", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage, addImage }) =>
    addPage("900 270 -270 900 0 -270 cm /Image Do", {
      XObject: { Image: addImage(new Uint8Array(900 ** 2), 900) },
    }),
  );
  const rect = { x: 200, y: 200, w: 120, h: 60 };

  const { bytes } = await runTool("edit", [input], {
    editOps: [createEditOp("whiteout", rect, { color: "#000000" })],
  });

  const halo = findPixelBounds(
    await renderPdfPage(bytes),
    ([red], x, y) => red > 128 && (x < 197 || x > 323 || y < 197 || y > 263),
  );
  expect(halo).toBeNull();
});

test("the uncovered part of a hairline stays as dark as it was", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage }) =>
    addPage("0.1 w 100.5 100 200 467.5 re S", {}),
  );

  const { bytes } = await runTool(
    "edit",
    [input],
    COVER_OPTIONS.edit(TOP_HALF),
  );

  expect(await readStoredText(bytes)).not.toMatch(/[45]67\.5/);
  expect(getPixel(await renderPdfPage(bytes), 100, 400)).toEqual(
    getPixel(await renderPdfPage(input), 100, 400),
  );
});

/** Shows `text` in one text run, or each letter in its own as browsers and some form printers do. */
const SHOW_TEXT_BY_GROUPING = {
  line: (text) => `(${text}) Tj`,
  letter: (text) => [...text].map((letter) => `(${letter}) Tj`).join(" "),
};

async function readLetters(bytes) {
  return (await readPageTexts(bytes))[0].replaceAll(" ", "");
}

for (const [grouping, showText] of Object.entries(SHOW_TEXT_BY_GROUPING)) {
  for (const container of ["page", "form"])
    test(`matches on tightly set lines, with a run per ${grouping} in a ${container}, leave the other text`, async ({
      runTool,
    }) => {
      const lines = [
        "gypsy, jigsaw Hall",
        "Hall jigsaw gypsy",
        "If jigsaw fall",
      ];
      const content = `BT /F 20 Tf 18 TL 50 500 Td ${lines.map(showText).join(" T* ")} ET`;
      const input = await createRawPdf(({ addPage, addForm, fonts }) =>
        container === "page"
          ? addPage(content, { Font: fonts })
          : addPage("/Form Do", {
              XObject: { Form: addForm(content, { Font: fonts }) },
            }),
      );

      const { bytes } = await runTool("redact", [input], {
        searchTerms: ["jigsaw"],
      });

      expect(await readLetters(bytes)).toBe("gypsy,HallHallgypsyIffall");
    });

  for (const [name, rule] of Object.entries({
    underscores: "_".repeat(12),
    dots: ".".repeat(24),
  }))
    test(`replacing an answer keeps the ${name} beneath it, with a run per ${grouping}`, async ({
      runTool,
    }) => {
      const input = await createRawPdf(({ addPage, fonts }) =>
        addPage(
          `BT /F 20 Tf 50 500 Td ${showText(rule)} 4 2 Td ${showText("j-b_lee")} ET`,
          { Font: fonts },
        ),
      );
      const replacedArea = { page: 1, rect: { x: 54, y: 79, w: 60, h: 23.5 } };
      const editOps = [
        createEditOp(
          "text",
          { x: 50, y: 400, w: 90, h: 26 },
          { text: "new", replacedArea },
        ),
      ];

      const { bytes } = await runTool("edit", [input], { editOps });

      expect(await readLetters(bytes)).toBe(`${rule}new`);
    });
}
