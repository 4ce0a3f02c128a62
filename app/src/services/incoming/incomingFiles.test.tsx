import { Platform } from "react-native";
import { parseIncomingFile } from "./incomingFiles";

jest.mock("expo-file-system", () => ({
  File: jest.fn(() => ({ size: 1234 })),
}));

const [uri, expected] = Platform.select({
  ios: [
    "file:///app/Documents/Inbox/Tax%20form.pdf",
    { name: "Tax form.pdf", isTemporaryCopy: true },
  ],
  android: [
    "content://storage/document/primary%3ADownload%2FTax%20form.pdf",
    { name: "Tax form.pdf", isTemporaryCopy: false },
  ],
});

test("a PDF from another app keeps its name, and only the system's own copy is temporary", () => {
  expect(parseIncomingFile(uri)).toMatchObject(expected);
});

test("the size is known before intake copies the file", () => {
  expect(parseIncomingFile(uri).sizeBytes).toBe(1234);
});

test("a URI without a file name gets the fallback name", () => {
  expect(parseIncomingFile(uri.replace(/[^/]+$/, "42%")).name).toBe(
    "Document.pdf",
  );
});

test.each([null, "sheaf://tools", "https://example.com/a.pdf"])(
  "%j is not a file",
  (link) => {
    expect(parseIncomingFile(link)).toBeNull();
  },
);
