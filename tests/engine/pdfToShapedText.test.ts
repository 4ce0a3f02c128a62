import { expect, test } from "../support/browserPdfTest";

const SAMPLES = [
  [
    "Arabic letters with dots",
    "arabic",
    "يولد جميع الناس أحرارًا متساوين في الكرامة والحقوق.",
  ],
  ["Arabic vowel marks", "arabic", "مُحَمَّدٌ ذَهَبَ إِلَى الْمَدْرَسَةِ صَبَاحًا."],
  [
    "numbers and brackets in Arabic",
    "arabic",
    "الفاتورة [رقم ٤٥٢١] بمبلغ 1,250.50 درهم (شامل الضريبة) من «المتجر».",
  ],
  [
    "Persian non-joiners and digits",
    "arabic",
    "من می\u200cخواهم کتاب\u200cهای جدید را در سال ۱۴۰۳ بخوانم.",
  ],
  ["Hebrew vowel points", "sans", "בְּרֵאשִׁית בָּרָא אֵת הַשָּׁמַיִם וְאֵת הָאָרֶץ."],
  [
    "Latin names in Hebrew",
    "sans",
    "הקובץ נפתח בתוכנה (Microsoft Word) ונשלח לחברת Samsung.",
  ],
  [
    "Hebrew words in English",
    "sans",
    "The greeting שלום עולם (hello world) has two words.",
  ],
  [
    "Thai vowel and tone marks",
    "thai",
    "ผู้ใช้น้ำทุกท่านต้องชำระค่าน้ำประปา ที่สำนักงานใหญ่ กรุงเทพมหานคร",
  ],
  [
    "Devanagari conjuncts",
    "devanagari",
    "उन्हें भाईचारे के भाव से बर्ताव करना चाहिए, क्योंकि सभी मनुष्य समान हैं।",
  ],
];

for (const [name, fontName, text] of SAMPLES) {
  test(`${name} are read as they were typed`, async ({ convertHtml }) => {
    const output = await convertHtml(
      "extract-text",
      `<p dir="auto">${text}</p>`,
      fontName,
    );

    expect(output.trim().normalize()).toBe(text.normalize());
  });
}

test("a negative amount in a right-to-left table keeps its sign in front", async ({
  convertHtml,
}) => {
  const text = await convertHtml(
    "pdf-to-text",
    `<table dir="rtl" border="1"><tr><td>البيان<td>المبلغ<tr><td>فاتورة الكهرباء<td>-1,410.00</table>`,
    "arabic",
  );

  expect(text).toContain("-1,410.00\tفاتورة الكهرباء");
});
