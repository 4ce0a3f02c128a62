import { sanitizeText } from "./sanitizeText";

test("characters that XML forbids are removed, and emoji are kept", () => {
  expect(sanitizeText("a\u0000b\u000bc\ud800d\uffff⛵😀")).toBe("abcd⛵😀");
});

test("a ligature is spelled out, and a superscript is not", () => {
  expect(sanitizeText("ofﬁce m²")).toBe("office m²");
});
