import * as DocumentPicker from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { deviceFilePicker } from "./deviceFilePicker";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

test("documents are picked without a copy, so that their size is checked first", async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });

  await deviceFilePicker.pickDocuments(["application/pdf"], 1);

  expect(DocumentPicker.getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  );
});

test("a picked document is a deletable copy only on iOS", async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({
    assets: [{ uri: "picked", name: "A.pdf" }],
  });

  expect(await deviceFilePicker.pickDocuments(["application/pdf"], 1)).toEqual([
    {
      uri: "picked",
      name: "A.pdf",
      sizeBytes: null,
      isTemporaryCopy: Platform.OS === "ios",
    },
  ]);
});

test("a refused camera permission fails with PERMISSION_DENIED", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  });

  await expect(deviceFilePicker.takePhoto()).rejects.toMatchObject({
    code: "PERMISSION_DENIED",
  });
});
