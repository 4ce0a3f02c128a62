import fc from "fast-check";
import { createTextArbitrary } from "../../../../tests/support/arbitraries";
import { parseRunningText, type Run } from "./parseRunningText";

const STYLE = {
  fontName: "Calibri",
  fontSize: 11,
  bold: false,
  italic: false,
  underline: false,
  color: "black",
};

function joinText(lines: Run[][]): string {
  return lines.map((runs) => runs.map(({ text }) => text).join("")).join("\n");
}

test("any three texts parse back from their header notation", () => {
  const text = createTextArbitrary([...'&LCP1é" \n']);
  fc.assert(
    fc.property(fc.record({ L: text, C: text, R: text }), (sections) => {
      const notation = Object.entries(sections)
        .map(
          ([code, value]) =>
            `&${code}&"Arial,Bold"${value.replaceAll("&", "&&")}`,
        )
        .join("");

      const { L, C, R } = parseRunningText(notation, {}, STYLE);

      expect({ L: joinText(L), C: joinText(C), R: joinText(R) }).toEqual(
        sections,
      );
    }),
  );
});

test("formatting codes last until the next section", () => {
  const { L, R } = parseRunningText(
    '&L&"Arial,Bold"&14&I&KFF0000a&Rb',
    {},
    STYLE,
  );

  expect([L, R]).toMatchObject([
    [
      [
        {
          text: "a",
          fontName: "Arial",
          fontSize: 14,
          bold: true,
          italic: true,
          color: "#FF0000",
        },
      ],
    ],
    [[{ text: "b", ...STYLE }]],
  ]);
});
