import { screen } from "@testing-library/react-native";
import {
  finishJob,
  openTool,
  PICKED_FILE,
  pressControl,
} from "../../../../../tests/support/toolScreenSteps";

jest.useFakeTimers();

const UNCHANGED_TITLE = "This file didn’t get any smaller";

async function compressFile({ sizeBytes, isSmaller }) {
  const { operation } = await openTool("Compress PDF");
  await pressControl("Run");
  await finishJob(operation, {
    sizeBytes,
    report: { isSmaller, targetBytes: null },
  });
  await screen.findByLabelText("Save to device");
}

test("a file that is not smaller has a notice instead of a saving", async () => {
  await compressFile({ sizeBytes: PICKED_FILE.sizeBytes, isSmaller: false });

  expect(screen.getByText(UNCHANGED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(/−\d+%/)).toBeNull();
});

test("a file of half the size shows a saving of 50%", async () => {
  await compressFile({ sizeBytes: PICKED_FILE.sizeBytes / 2, isSmaller: true });

  expect(screen.getByText("−50%")).toBeOnTheScreen();
  expect(screen.queryByText(UNCHANGED_TITLE)).toBeNull();
});
