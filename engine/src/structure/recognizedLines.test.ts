import { toRecognizedLines } from "./recognizedLines";

test("a cent sign becomes a bullet only at the start of a line", () => {
  const words = ["¢", "Stamps", "50", "¢"].map((text, index) => ({
    text,
    baseline: [
      { x: 40 * index, y: 20 },
      { x: 40 * index + 30, y: 20 },
    ],
  }));

  const [line] = toRecognizedLines([{ lines: [{ words, height: 10 }] }]);

  expect(line.words.map(({ text }) => text)).toEqual([
    "•",
    "Stamps",
    "50",
    "¢",
  ]);
});
