import { toTextMatch } from "./toSearchMatch";

test("a snippet is cut between words, with an ellipsis at each cut", () => {
  const text = `${"harbour ".repeat(9)}tide${" lighthouse".repeat(9)}`;

  const { snippet } = toTextMatch(0, text, { start: 72, end: 76 });

  expect(snippet).toEqual({
    before: `…${"harbour ".repeat(3)}`,
    text: "tide",
    after: `${" lighthouse".repeat(5)}…`,
  });
});
