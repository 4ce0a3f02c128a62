import { screen } from "@testing-library/react-native";
import {
  openTool,
  PICKED_FILE,
  pressControl,
} from "../../../../../tests/support/toolScreenSteps";

jest.useFakeTimers();

const PAGE_SIZE = { width: 612, height: 792 };

function listenToTwoScannedPages() {
  return openTool("Listen to PDF", {
    getPageSizes: [PAGE_SIZE, PAGE_SIZE],
    getSpeechPage: { sentences: [], isScanned: true, language: null },
  });
}

test("Listen on a scanned page offers to recognize its text", async () => {
  await listenToTwoScannedPages();

  expect(await screen.findByText("Page 1 has no text")).toBeOnTheScreen();
  expect(screen.getByLabelText("Recognize text")).toBeEnabled();
});

test("accepting the offer opens OCR on the same file", async () => {
  await listenToTwoScannedPages();

  await pressControl("Recognize text");

  expect(await screen.findByLabelText("Run")).toBeEnabled();
  expect(screen.getByText("Recognize text (OCR)")).toBeOnTheScreen();
  expect(screen.getByText(PICKED_FILE.name)).toBeOnTheScreen();
});

test("Skip moves the offer to the last page, which cannot be skipped", async () => {
  await listenToTwoScannedPages();

  await pressControl("Skip");

  expect(await screen.findByText("Page 2 has no text")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Skip")).toBeNull();
});
