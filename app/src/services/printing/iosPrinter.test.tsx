import { printToFileAsync } from "expo-print";
import { createIosPrinter } from "./iosPrinter";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const LAYOUT = { width: 595.28, height: 841.89, margin: 36 };
const files = { moveFile: jest.fn() };

afterEach(() => jest.useRealTimers());

test("the PDF is printed in whole points and moved to its target", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///Print/1.pdf" });

  await createIosPrinter(files).printToPdf("<p>", LAYOUT, "file:///out.pdf");

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
  expect(files.moveFile).toHaveBeenCalledWith(
    "file:///Print/1.pdf",
    "file:///out.pdf",
  );
});

test("a print that never ends times out", async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValue(new Promise(() => {}));

  const printing = createIosPrinter(files).printToPdf(
    "<p>",
    LAYOUT,
    "file:///out.pdf",
  );
  jest.runAllTimers();

  await expect(printing).rejects.toThrow("printing exceeded");
});
