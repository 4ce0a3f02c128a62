import fc from "fast-check";
import { createTextArbitrary } from "../../../tests/support/arbitraries";
import { createTextFinder } from "./findText";

const findMatches = (text, searchTerm) =>
  createTextFinder(searchTerm)(text).map(({ start, end }) =>
    text.slice(start, end),
  );

test.each([
  ["case", "An INVOICE is due", "invoice", "INVOICE"],
  ["accents in the text", "Un café, señor", "senor", "señor"],
  ["accents in the term", "A resume", "résumé", "resume"],
  ["combining accents", "cafe\u0301 noir", "cafe", "cafe\u0301"],
  ["TeX accents", "Schr¨odinger", "schrödinger", "Schr¨odinger"],
  ["ligatures", "ﬁrst oﬃce", "office", "oﬃce"],
  ["the sharp s", "Die Straße", "strasse", "Straße"],
  ["curly quotes", "O’Brien", "o'brien", "O’Brien"],
  ["a line break", "Jane\nDoe", "jane doe", "Jane\nDoe"],
  ["hyphenation", "the compi-\nler", "compiler", "compi-\nler"],
  ["a wrap after a hyphen", "well-\nknown", "well-known", "well-\nknown"],
  ["a wrap in an address", "a@b.\ncom", "a@b.com", "a@b.\ncom"],
  ["a wrap in Chinese", "你好\n世界", "好世", "好\n世"],
  ["an inferred space in Thai", "คุณสม ชายมา", "สมชาย", "สม ชาย"],
  ["a space in a Japanese name", "私は山田太郎です", "山田 太郎", "山田太郎"],
  ["a wrap in a narrow cell", "Kowal\nska", "kowalska", "Kowal\nska"],
  ["digit groups in the text", "DE89 3704 00", "de89370400", "DE89 3704 00"],
  ["digit groups in the term", "DE89370400", "de89 3704 00", "DE89370400"],
  ["one box per letter", "Name: A N N A", "anna", "A N N A"],
  ["earlier emoji", "😀 done", "done", "done"],
])("search ignores %s", (_difference, text, searchTerm, expected) => {
  expect(findMatches(text, searchTerm)).toEqual([expected]);
});

test("a match that ends inside a ligature covers the ligature", () => {
  expect(findMatches("oﬃce", "of")).toEqual(["oﬃ"]);
});

test("a term does not match parts of adjacent words", () => {
  expect(findMatches("breathe rapists", "therapist")).toEqual([]);
});

test("a short term does not match across a space that it lacks", () => {
  expect(findMatches("an other", "another")).toEqual([]);
});

test("regular expression syntax in a term is literal", () => {
  expect(findMatches("a.c (abc)", "a.c (")).toEqual(["a.c ("]);
});

test("a blank term matches nothing", () => {
  expect(findMatches("a b", " ")).toEqual([]);
});

test("any term is found at the start of a text that begins with it", () => {
  const word = createTextArbitrary([..."aÉßﬃñ好😀.*(\\"]).filter(Boolean);
  fc.assert(
    fc.property(word, word, (term, rest) => {
      expect(createTextFinder(term)(term + rest)[0]).toEqual({
        start: 0,
        end: term.length,
      });
    }),
  );
});
