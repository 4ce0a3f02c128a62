import AsyncStorage from "@react-native-async-storage/async-storage";
import { createMemoryFileStorage } from "../../../../../tests/support/memoryFileStorage";
import { clearCache } from "../../settings/services/cache";
import {
  addHistoryEntry,
  clearHistory,
  loadHistory,
  useHistoryStore,
} from "./historyStore";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);

let files;

beforeEach(async () => {
  files = createMemoryFileStorage();
  await AsyncStorage.clear();
  useHistoryStore.setState({ entries: [] });
});

async function addEntry(index, changes = {}) {
  const id = `job-${index}`;
  const createdAt = new Date(index * 1000).toISOString();
  const output = {
    id: "a",
    jobId: id,
    relativePath: `outputs/${id}/a.pdf`,
    name: "A.pdf",
    mimeType: "application/pdf",
    sizeBytes: 4,
    pageCount: 1,
    createdAt,
  };
  files.contents.set(`documents/${output.relativePath}`, "%PDF");
  await addHistoryEntry(files, {
    id,
    toolId: "merge",
    createdAt,
    inputBytes: 8,
    isSaved: false,
    outputs: [output],
    report: null,
    ...changes,
  });
}

async function loadEntryIds() {
  await loadHistory(files);
  return useHistoryStore.getState().entries.map(({ id }) => id);
}

test("an entry stored in format version 1 loads whole", async () => {
  const output = {
    id: "o",
    jobId: "j",
    relativePath: "outputs/j/o.pdf",
    name: "A.pdf",
    mimeType: "application/pdf",
    sizeBytes: 4,
    pageCount: 1,
    createdAt: "2027-01-08T10:00:00.000Z",
  };
  await AsyncStorage.setItem(
    "history/j",
    '{"version":1,"id":"j","toolId":"merge","createdAt":"2027-01-08T10:00:00.000Z","inputBytes":8,"isSaved":true}',
  );
  await files.writeText(
    "documents/outputs/j/manifest.json",
    JSON.stringify({ version: 1, outputs: [output], report: null }),
  );

  await loadHistory(files);

  expect(useHistoryStore.getState().entries).toEqual([
    {
      id: "j",
      toolId: "merge",
      createdAt: output.createdAt,
      inputBytes: 8,
      isSaved: true,
      outputs: [output],
      report: null,
    },
  ]);
});

test("an unreadable record keeps its files and does not discard the others", async () => {
  for (const index of [1, 2, 3]) await addEntry(index);
  await AsyncStorage.setItem("history/job-2", "{");

  expect(await loadEntryIds()).toEqual(["job-3", "job-1"]);
  expect(files.contents.has("documents/outputs/job-2/a.pdf")).toBe(true);
});

test("past 50 entries a saved one is deleted and an unsaved one is kept", async () => {
  await addEntry(1);
  await addEntry(2, { isSaved: true });
  for (let index = 3; index <= 52; index++) await addEntry(index);

  expect((await loadEntryIds()).slice(-2)).toEqual(["job-3", "job-1"]);
});

test("outputs of a Job that was killed before its manifest are deleted at start", async () => {
  await files.writeText("documents/outputs/killed/a.pdf", "%PDF");

  await loadHistory(files);

  expect(files.contents.size).toBe(0);
});

test("an entry survives a kill while its manifest is being replaced", async () => {
  await addEntry(1);
  await files.moveFile(
    "documents/outputs/job-1/manifest.json",
    "documents/outputs/job-1/manifest.json.new",
  );

  expect(await loadEntryIds()).toEqual(["job-1"]);
});

test("an entry that cannot be stored leaves no file", async () => {
  files.writeText = () => Promise.reject(new Error("ENOSPC"));

  await expect(addEntry(1)).rejects.toThrow("ENOSPC");

  expect(files.contents.size).toBe(0);
});

test("Clear cache deletes thumbnails, and keeps results and drafts", async () => {
  await addEntry(1);
  await files.writeText("documents/drafts/b/draft.json", "{}");
  await files.writeText("cache/thumbnails/job-1/a.jpg", "JFIF");

  await clearCache(files);

  expect([...files.contents.keys()]).toEqual([
    "documents/outputs/job-1/a.pdf",
    "documents/outputs/job-1/manifest.json",
    "documents/drafts/b/draft.json",
  ]);
});

test("Clear history deletes outputs, their thumbnails and their records", async () => {
  await addEntry(1);
  await files.writeText("cache/thumbnails/job-1/a.jpg", "JFIF");

  await clearHistory(files);

  expect([
    ...files.contents.keys(),
    ...(await AsyncStorage.getAllKeys()),
  ]).toEqual([]);
});
