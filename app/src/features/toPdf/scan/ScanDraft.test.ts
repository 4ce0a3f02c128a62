import { createMemoryFileStorage } from "../../../../../tests/support/memoryFileStorage";
import { ScanDraft } from "./ScanDraft";

const FILE = {
  id: "first",
  uri: "cache/inputs/first",
  name: "Scan.jpg",
  mimeType: "image/jpeg",
  sizeBytes: 6,
};
const PHOTO = { file: FILE, page: { quarterTurns: 1 } };

async function storeOnePhoto() {
  const files = createMemoryFileStorage();
  files.contents.set(FILE.uri, "pixels");
  await new ScanDraft(files).storePhotos([PHOTO]);
  await files.deleteEntry("cache");
  return { files, draft: new ScanDraft(files) };
}

test("an unsaved photo and its rotation survive a restart", async () => {
  const { files, draft } = await storeOnePhoto();

  await draft.deleteUnusedPhotos();

  const [{ file, page }] = await draft.readPhotos();
  expect([await files.readText(file.uri), page]).toEqual([
    "pixels",
    PHOTO.page,
  ]);
});

test("a saved or discarded scan leaves no file", async () => {
  const { files, draft } = await storeOnePhoto();

  void draft.storePhotos([]);
  await draft.deleteUnusedPhotos();

  expect(files.contents.size).toBe(0);
});

test("an unreadable photo in format version 1 does not discard the others", async () => {
  const files = createMemoryFileStorage();
  files.contents.set(
    "documents/scan/draft.json",
    JSON.stringify({ formatVersion: 1, photos: [{ id: 7 }, FILE] }),
  );

  expect(await new ScanDraft(files).readPhotos()).toMatchObject([
    { file: { uri: "documents/scan/first" } },
  ]);
});

test("an unreadable record loses no photo", async () => {
  const { files, draft } = await storeOnePhoto();
  files.contents.set("documents/scan/draft.json", '{"formatVer');

  expect(await draft.readPhotos()).toMatchObject([
    { file: { uri: "documents/scan/first", sizeBytes: 6 } },
  ]);
});
