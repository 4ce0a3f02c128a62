import { Platform } from "react-native";
import { parseIncomingFile } from "./incomingFiles";

const mockGetContentInfo = jest.fn();

jest.mock("expo", () => ({
  requireNativeModule: () => ({ getContentInfo: mockGetContentInfo }),
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn(() => ({ size: 1234 })),
}));

test.each([null, "sheaf://tools", "https://example.com/a.pdf"])(
  "%j is not a file",
  async (link) => {
    expect(await parseIncomingFile(link)).toBeNull();
  },
);

describe("on iOS", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "ios"));

  test("the Inbox copy keeps its name and size, and is temporary", async () => {
    const uri = "file:///app/Documents/Inbox/Tax%20form.pdf";

    expect(await parseIncomingFile(uri)).toEqual({
      uri,
      name: "Tax form.pdf",
      sizeBytes: 1234,
      isTemporaryCopy: true,
    });
  });
});

describe("on Android", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "android"));

  test("a mail attachment has its provider's name and size", async () => {
    const uri = "content://mail/attachments/42";
    mockGetContentInfo.mockResolvedValue({ name: "Lease.pdf", sizeBytes: 99 });

    expect(await parseIncomingFile(uri)).toEqual({
      uri,
      name: "Lease.pdf",
      sizeBytes: 99,
      isTemporaryCopy: false,
    });
  });

  test("a file whose provider refuses the query is named from its URI", async () => {
    mockGetContentInfo.mockRejectedValue(new Error("query is unsupported"));

    expect(
      await parseIncomingFile("content://storage/Download%2FTax%20form.pdf"),
    ).toMatchObject({ name: "Tax form.pdf", sizeBytes: null });
  });

  test("a file with no name anywhere gets the fallback name", async () => {
    mockGetContentInfo.mockResolvedValue({});

    const { name } = await parseIncomingFile("content://storage/42%");

    expect(name).toBe("Document.pdf");
  });

  test("a file URI, which could point into the sandbox, is ignored", async () => {
    expect(await parseIncomingFile("file:///data/outputs/a.pdf")).toBeNull();
  });
});
