import { isDateLabel, isSignatureLabel } from "./labelPatterns";

test.each([
  "Date",
  "Fecha:",
  "12b. Today's date",
  "Date MM/DD/YYYY",
  "Date signed (YYYYMMDD)",
])("%s asks for the date of signing", (label) => {
  expect(isDateLabel(label)).toBe(true);
});

test.each([
  "Date of birth",
  "Fecha de nacimiento",
  "First date of",
  "Candidate",
])("%s does not ask for the date of signing", (label) => {
  expect(isDateLabel(label)).toBe(false);
});

test("the field for the date of signing does not take a signature", () => {
  const labels = [
    "Applicant's signature",
    "Firma",
    "Date signed",
    "Designation",
  ];

  expect(labels.filter(isSignatureLabel)).toEqual([
    "Applicant's signature",
    "Firma",
  ]);
});
