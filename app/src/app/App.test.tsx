import { fireEvent, render, screen } from "@testing-library/react-native";
import { ToolError } from "@sheaf/common/errors/ToolError";
import { createMemoryFileStorage } from "../../../tests/support/memoryFileStorage";
import { TipsAdSlot } from "../services/ads/TipsAdSlot";
import { App } from "./App";

jest.useFakeTimers();

/** Renders the app with an engine that never starts. */
function renderApp(overrides = {}) {
  const services = {
    files: createMemoryFileStorage(),
    AdSlot: TipsAdSlot,
    loadEngineAsset: () => new Promise(() => {}),
    subscribeToIncomingFiles: () => () => {},
    ...overrides,
  };
  render(<App services={services} />);
}

test("a tool opens from Tools Home before the engine has started", async () => {
  renderApp();

  fireEvent.press(await screen.findByText("Merge"));

  expect(await screen.findByText("Start with 2 to 20 files")).toBeOnTheScreen();
});

test("a denied permission is explained, with a link to the system settings", async () => {
  const openSystemSettings = jest.fn();
  const pickDocuments = () =>
    Promise.reject(
      new ToolError("PERMISSION_DENIED", "permission is not granted"),
    );
  renderApp({ openSystemSettings, picker: { pickDocuments } });
  fireEvent.press(await screen.findByText("Split"));
  fireEvent.press(await screen.findByText("Start with a file"));

  fireEvent.press(await screen.findByText("Open settings"));

  expect(openSystemSettings).toHaveBeenCalled();
});

test("a start deletes the temporary files of a Job that was killed", async () => {
  const files = createMemoryFileStorage();
  for (const uri of [
    "cache/inputs/a",
    "cache/previews/a/1.jpg",
    "cache/jobs/b/1.pdf",
    "documents/outputs/b/2.pdf",
  ])
    files.contents.set(uri, "bytes");

  renderApp({ files });

  await screen.findByText("Merge");
  expect([...files.contents.keys()]).toEqual([]);
});
