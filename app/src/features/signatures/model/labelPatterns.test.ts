import { isDateLabel, isSignatureLabel } from "./labelPatterns";

test("a date of birth is not the date of signing", () => {
  const labels = [
    "Date",
    "Fecha:",
    "Date of birth",
    "Fecha de nacimiento",
    "Candidate",
  ];

  expect(labels.filter(isDateLabel)).toEqual(["Date", "Fecha:"]);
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
