import { App } from "../../app/src/app/App";
import { TipsAdSlot } from "../../app/src/services/ads/TipsAdSlot";
import { EngineClient } from "../../app/src/services/engine/EngineClient";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createMemoryFileStorage } from "./memoryFileStorage";

export const PICKED_FILE = { uri: "picked", name: "Notes.pdf", sizeBytes: 4 };
const QUERY_RESULTS = {
  detectMimeType: "application/pdf",
  getPdfSummary: { pageCount: 2 },
};
export const PENDING = new Promise(() => {});

/** Renders the app under fake timers, and opens a tool on PICKED_FILE. Its Job runs until the test settles `operation`. */
export async function openTool(toolName, queryResults = {}) {
  // Otherwise opening the previous test's tool counts as a double tap.
  jest.setSystemTime(Date.now() + 1000);
  const files = createMemoryFileStorage();
  files.contents.set(PICKED_FILE.uri, "%PDF");
  const operation = {};
  jest
    .spyOn(EngineClient.prototype, "runQuery")
    .mockImplementation(
      async ({ queryName }) =>
        queryResults[queryName] ?? QUERY_RESULTS[queryName] ?? PENDING,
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

export async function pressControl(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

/** Ends the Job with one PDF of `sizeBytes`. */
export function finishJob(
  operation,
  { report = null, sizeBytes = PICKED_FILE.sizeBytes } = {},
) {
  const output = { file: { id: "a.pdf", sizeBytes }, extension: "pdf" };
  return act(async () => operation.resolve({ outputs: [output], report }));
}
