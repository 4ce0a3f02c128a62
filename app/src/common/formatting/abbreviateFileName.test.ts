import { abbreviateFileName } from "./abbreviateFileName";

test.each([
  ["Invoice 2.pdf", "Invoice 2.pdf"],
  ["Invoice 20.pdf", "Invoic…20.pdf"],
  ["Scans of March 1.pdf", "Scans…1.pdf"],
  ["Party🎉🎉🎉🎉🎉2.pdf", "Party🎉…🎉2.pdf"],
])("%s in 13 characters is %s", (fileName, expected) => {
  expect(abbreviateFileName(fileName, 13)).toBe(expected);
});
