import { requireNativeModule } from "expo";
import { androidPrinter } from "./androidPrinter";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

test("the PDF is printed to its target in whole points", async () => {
  const printToPdf = jest.fn();
  requireNativeModule.mockReturnValue({ printToPdf });

  await androidPrinter.printToPdf(
    "<p>",
    { width: 595.28, height: 841.89, margin: 36 },
    "file:///out.pdf",
  );

  expect(printToPdf).toHaveBeenCalledWith("<p>", 595, 842, "file:///out.pdf");
});
