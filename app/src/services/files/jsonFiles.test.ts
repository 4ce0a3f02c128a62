import { createMemoryFileStorage } from "../../../../tests/support/memoryFileStorage";
import { deleteJsonFile, readJsonFile, writeJsonFile } from "./jsonFiles";

test("a write that fills the disk keeps the old value and no partial file", async () => {
  const files = createMemoryFileStorage();
  await writeJsonFile(files, "record", "old");
  files.writeText = async (uri, text) => {
    files.contents.set(uri, text.slice(0, 2));
    throw new Error("disk is full");
  };

  await expect(writeJsonFile(files, "record", "new")).rejects.toThrow();

  expect([...files.contents]).toEqual([["record", '"old"']]);
});

test("a first write that a kill cut short counts as never written", async () => {
  const files = createMemoryFileStorage();
  files.contents.set("record.new", '{"outp');

  expect(await readJsonFile(files, "record")).toBeUndefined();
});

test("a deleted value does not return from the staged file of a killed write", async () => {
  const files = createMemoryFileStorage();
  files.contents.set("record.new", '"staged"');

  await deleteJsonFile(files, "record");

  expect(await readJsonFile(files, "record")).toBeUndefined();
});

test("a failed write keeps a value that a kill left only in the staged file", async () => {
  const files = createMemoryFileStorage();
  files.contents.set("record.new", '"staged"');
  files.writeText = () => Promise.reject(new Error("disk is full"));

  await expect(writeJsonFile(files, "record", "new")).rejects.toThrow();

  expect(await readJsonFile(files, "record")).toBe("staged");
});
