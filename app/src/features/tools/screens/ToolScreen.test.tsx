import { ToolError } from "@sheaf/common/errors/ToolError";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createMemoryFileStorage } from "../../../../../tests/support/memoryFileStorage";
import { App } from "../../../app/App";
import { TipsAdSlot } from "../../../services/ads/TipsAdSlot";
import { EngineClient } from "../../../services/engine/EngineClient";

jest.useFakeTimers();

const PICKED_FILE = { uri: "picked", name: "Notes.pdf", sizeBytes: 4 };
const QUERY_RESULTS = {
  detectMimeType: "application/pdf",
  getPdfSummary: { pageCount: 2 },
};
const PENDING = new Promise(() => {});

// Otherwise opening the previous test's tool counts as a double tap.
beforeEach(() => jest.setSystemTime(Date.now() + 1000));

/** Opens a tool on PICKED_FILE. Its Job runs until the test settles `operation`. */
async function openTool(toolName) {
  const files = createMemoryFileStorage();
  files.contents.set(PICKED_FILE.uri, "%PDF");
  const operation = {};
  jest
    .spyOn(EngineClient.prototype, "runQuery")
    .mockImplementation(
      async ({ queryName }) => QUERY_RESULTS[queryName] ?? PENDING,
    );
  jest
    .spyOn(EngineClient.prototype, "runOperation")
    .mockReturnValue(
      new Promise((resolve, reject) =>
        Object.assign(operation, { resolve, reject }),
      ),
    );
  const services = {
    files,
    AdSlot: TipsAdSlot,
    picker: { pickDocuments: async () => [PICKED_FILE] },
    loadEngineAsset: () => PENDING,
    subscribeToIncomingFiles: jest.fn(),
  };
  render(<App services={services} />);
  fireEvent.press((await screen.findAllByLabelText(toolName))[0]);
  await pressControl("Start with a file");
  return { ...services, operation };
}

async function pressControl(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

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
  const output = { file: { id: "a.pdf", sizeBytes: 4 }, extension: "pdf" };
  await act(async () => operation.resolve({ outputs: [output], report: null }));

  await pressControl("Close");

  expect(await screen.findByLabelText("Done")).toBeOnTheScreen();
});
