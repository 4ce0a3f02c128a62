import { File, Paths } from "expo-file-system";
import * as LegacyFileSystem from "expo-file-system/legacy";
import { createDeviceFileStorage } from "./deviceFileStorage";

jest.mock("expo-file-system/legacy", () => ({
  copyAsync: jest.fn(async () => {}),
  deleteAsync: jest.fn(),
  writeAsStringAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => {
  class File {}
  Object.assign(File.prototype, { copy: jest.fn(), delete: jest.fn() });
  const directory = { uri: "file:///sandbox/" };
  return {
    File,
    Paths: { document: directory, cache: directory, info: jest.fn() },
  };
});

const files = createDeviceFileStorage();

beforeEach(() => {
  jest.clearAllMocks();
  Paths.availableDiskSpace = 1e9;
});

test("a content URI is copied as a stream, since its provider may report no length", async () => {
  await files.copyFile("content://mail/1", "file:///sandbox/copy");

  expect(LegacyFileSystem.copyAsync).toHaveBeenCalledWith({
    from: "content://mail/1",
    to: "file:///sandbox/copy",
  });
  expect(File.prototype.copy).not.toHaveBeenCalled();
});

test("a picker's copy is deleted with the API that has access to tmp", async () => {
  Paths.info.mockReturnValue({ exists: true, isDirectory: false });

  await files.deleteEntry("file:///tmp/app-Inbox/A.pdf");

  expect(File.prototype.delete).toHaveBeenCalled();
  expect(LegacyFileSystem.deleteAsync).not.toHaveBeenCalled();
});

test("a missing entry is not deleted, which would throw", async () => {
  Paths.info.mockReturnValue({ exists: false, isDirectory: null });

  await files.deleteEntry("file:///sandbox/missing");

  expect(File.prototype.delete).not.toHaveBeenCalled();
});

test("an append to a full disk fails with STORAGE_FULL before the native write", async () => {
  Paths.availableDiskSpace = 0;

  await expect(
    files.appendBase64("file:///sandbox/output", "AAAA"),
  ).rejects.toMatchObject({ code: "STORAGE_FULL" });
  expect(LegacyFileSystem.writeAsStringAsync).not.toHaveBeenCalled();
});

test("a native write that runs out of space fails with STORAGE_FULL", async () => {
  LegacyFileSystem.writeAsStringAsync.mockRejectedValueOnce(
    new Error("write failed: ENOSPC (No space left on device)"),
  );

  await expect(
    files.appendBase64("file:///sandbox/output", "AAAA"),
  ).rejects.toMatchObject({ code: "STORAGE_FULL" });
});
