import { Directory } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { Platform } from "react-native";
import { createMemoryFileStorage } from "../../../../tests/support/memoryFileStorage";
import { createDeviceFileExporter } from "./deviceFileExporter";

const mockFiles = createMemoryFileStorage();
const mockDisk = { isFull: false };

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  class Entry {
    static pickDirectoryAsync = jest.fn();

    constructor(parent, name) {
      this.uri = name ? `${parent.uri}/${encodeURIComponent(name)}` : parent;
      this.exists = mockFiles.contents.has(this.uri);
    }

    async copy(directory) {
      const targetUri = `${directory.uri}/${this.uri.split("/").pop()}`;
      if (mockFiles.contents.has(targetUri))
        throw { code: "ERR_DESTINATION_ALREADY_EXISTS" };
      await mockFiles.copyFile(this.uri, targetUri);
      if (mockDisk.isFull) throw new Error("write failed: ENOSPC");
    }

    list() {
      return [...mockFiles.contents.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new Entry(uri));
    }

    delete() {
      mockFiles.contents.delete(this.uri);
    }
  }
  return { Directory: Entry, File: Entry };
});

const DIRECTORY_URI = Platform.select({
  ios: "file:///Downloads",
  android: "content://tree/downloads",
});
const FILE = { uri: "output", name: "50% #1.pdf", mimeType: "application/pdf" };
const exporter = createDeviceFileExporter(mockFiles);

beforeEach(() => {
  mockDisk.isFull = false;
  mockFiles.contents.clear();
  mockFiles.contents.set("output", "%PDF");
});

test("saving twice keeps both files and no staging copy", async () => {
  await exporter.saveFile(FILE, DIRECTORY_URI);
  await exporter.saveFile(FILE, DIRECTORY_URI);

  expect([...mockFiles.contents.keys()].map(decodeURIComponent)).toEqual([
    "output",
    `${DIRECTORY_URI}/50% #1.pdf`,
    `${DIRECTORY_URI}/50% #1 (2).pdf`,
  ]);
});

test("a save that fills the disk keeps the earlier file and leaves no partial one", async () => {
  await exporter.saveFile(FILE, DIRECTORY_URI);
  mockDisk.isFull = true;

  await expect(exporter.saveFile(FILE, DIRECTORY_URI)).rejects.toMatchObject({
    code: "STORAGE_FULL",
  });

  expect([...mockFiles.contents.keys()].map(decodeURIComponent)).toEqual([
    "output",
    `${DIRECTORY_URI}/50% #1.pdf`,
  ]);
});

test("a file is shared under its display name", async () => {
  await exporter.shareFile(FILE);

  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/50%25%20%231\.pdf$/),
    { mimeType: "application/pdf" },
  );
});

test("a dismissed directory picker fails with CANCELLED", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue({
    code: Platform.select({
      ios: "ERR_FILE_PICKING_CANCELLED",
      android: "ERR_PICKER_CANCELLED",
    }),
  });

  await expect(exporter.pickDirectory()).rejects.toMatchObject({
    code: "CANCELLED",
  });
});
