import { endsSentence, mayEndBlock, mayEndParagraph } from "./finalPunctuation";

test.each([
  "It rains.",
  "Why?",
  "下雨了。",
  "为什么？",
  "لماذا؟",
  "बारिश है।",
  "بارش ہے۔",
])("the terminal mark of %s ends a sentence", (text) => {
  expect(endsSentence(text)).toBe(true);
});

test.each([
  "“Stop!”",
  "(See below.)",
  "„Halt.“",
  "« Il pleut. »",
  "「雨です。」",
  "It rains.12",
  "“Stop.”3",
])("the suffix of %s does not hide its sentence end", (text) => {
  expect(endsSentence(text)).toBe(true);
});

test.each([
  "a fee of 6.20",
  "(version 2.5)",
  "at 10:30",
  "on page 12",
  "and then,",
  "",
])("the text '%s' ends no paragraph", (text) => {
  expect(mayEndParagraph(text)).toBe(false);
});

test.each(["as follows:", "如下："])(
  "the colon of %s may end a paragraph, but ends no sentence",
  (text) => {
    expect([mayEndParagraph(text), endsSentence(text)]).toEqual([true, false]);
  },
);

test.each(["the rent;", "租金；", "see Figure 2.1"])(
  "the text '%s' may end a block, but no paragraph",
  (text) => {
    expect([mayEndBlock(text), mayEndParagraph(text)]).toEqual([true, false]);
  },
);
