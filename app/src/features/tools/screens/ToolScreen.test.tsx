import { ToolError } from "@sheaf/common/errors/ToolError";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  finishJob,
  openTool,
  PENDING,
  PICKED_FILE,
  pressControl,
} from "../../../../../tests/support/toolScreenSteps";

jest.useFakeTimers();

test("page edits are still unsaved after their Job fails", async () => {
  const { operation } = await openTool("Organize pages");
  await pressControl("Insert blank");
  await pressControl("Save");
  operation.reject(new ToolError("STORAGE_FULL", "freeBytes is 0"));
  await pressControl("Go back");

  await pressControl("Close");

  expect(await screen.findByLabelText("Discard")).toBeOnTheScreen();
});

test("an invalid value stops disabling Run once its field is hidden", async () => {
  await openTool("Add pages");
  fireEvent.press(await screen.findByRole("radio", { name: "After a page" }));
  fireEvent.changeText(screen.getByLabelText("After page"), "");

  fireEvent.press(screen.getByRole("radio", { name: "End" }));

  expect(screen.getByLabelText("Run")).toBeEnabled();
});

test("Run is disabled while an attachment is being imported", async () => {
  const { files } = await openTool("Add pages");
  files.copyFile = () => PENDING;

  await pressControl("A PDF");

  expect(screen.getByLabelText("Run")).toBeDisabled();
});

test("a Job that succeeds under an incoming file shows its result on Back", async () => {
  const { operation, subscribeToIncomingFiles } =
    await openTool("Organize pages");
  const [openIncomingFile] = subscribeToIncomingFiles.mock.lastCall;
  await pressControl("Insert blank");
  await pressControl("Save");
  await act(async () => openIncomingFile(PICKED_FILE));
  await finishJob(operation);

  await pressControl("Close");

  expect(await screen.findByLabelText("Done")).toBeOnTheScreen();
});
