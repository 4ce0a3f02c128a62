import { createMemoryFileStorage } from "../../../../../tests/support/memoryFileStorage";
import { createObject } from "../model/EditorObject";
import { readDraftRecords } from "./draftRecords";
import { OpenDraft } from "./OpenDraft";

const FILE = {
  uri: "cache/input",
  name: "Tax form.pdf",
  sizeBytes: 3,
  password: "hunter22",
};
const RECT = { x: 1, y: 2, w: 3, h: 4 };
const CHECK = createObject({ type: "check", page: 1, rect: RECT, payload: {} });

function openDraft() {
  const files = createMemoryFileStorage();
  files.contents.set(FILE.uri, "PDF");
  const draft = new OpenDraft(
    { files, engine: { closeFile: async () => {} } },
    FILE,
    "edit",
    undefined,
  );
  const listStored = () =>
    [...files.contents].filter(([uri]) => uri.startsWith("documents"));
  return { files, draft, listStored };
}

test("a draft owns a copy of the PDF, and stores neither the password nor a path", async () => {
  const { files, draft, listStored } = openDraft();

  await draft.storeObjects([CHECK]);
  await draft.close();

  const [pdf, record] = listStored().map(([, text]) => text);
  expect(pdf).toBe("PDF");
  expect(record).not.toMatch(/hunter22|cache|documents/);
  expect(await readDraftRecords(files)).toMatchObject([
    { fileName: FILE.name, objects: [CHECK] },
  ]);
});

test("closing after a save leaves no file behind", async () => {
  const { draft, listStored } = openDraft();
  await draft.addPicture(FILE);
  await draft.storeObjects([CHECK]);

  void draft.storeObjects(null);
  await draft.close();

  expect(listStored()).toEqual([]);
});

test("the files of a saved draft are deleted at the next start if the app was killed", async () => {
  const { files, draft, listStored } = openDraft();
  await draft.storeObjects([CHECK]);
  await draft.storeObjects(null);

  expect(await readDraftRecords(files)).toEqual([]);
  expect(listStored()).toEqual([]);
});

test("the change after a failed write stores the whole draft", async () => {
  const { files, draft, listStored } = openDraft();
  jest
    .spyOn(files, "copyFile")
    .mockRejectedValueOnce(new Error("disk is full"));

  await expect(draft.storeObjects([])).rejects.toThrow("disk is full");
  await draft.storeObjects([CHECK]);

  expect(listStored()).toHaveLength(2);
});

test("an unreadable draft or object is skipped, and discards no other", async () => {
  const { files } = openDraft();
  const record = {
    formatVersion: 1,
    fileName: "a.pdf",
    sizeBytes: 3,
    objects: [{ type: "sticker" }, CHECK],
  };
  files.contents.set(
    "documents/drafts/valid/draft.json",
    JSON.stringify(record),
  );
  files.contents.set(
    "documents/drafts/newer/draft.json",
    JSON.stringify({ ...record, formatVersion: 2 }),
  );
  files.contents.set("documents/drafts/truncated/draft.json", "{");

  expect(await readDraftRecords(files)).toMatchObject([
    { id: "valid", objects: [CHECK] },
  ]);
  expect(await files.listDirectory("documents/drafts")).toHaveLength(3);
});
