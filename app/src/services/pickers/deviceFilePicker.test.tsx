import * as DocumentPicker from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { createMemoryFileStorage } from "../../../../tests/support/memoryFileStorage";
import { createDeviceFilePicker } from "./deviceFilePicker";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const deviceFilePicker = createDeviceFilePicker(createMemoryFileStorage());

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

test("a storage permission refused at the camera's launch fails with PERMISSION_DENIED", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  ImagePicker.launchCameraAsync.mockRejectedValueOnce({
    code: "ERR_USER_REJECTED_PERMISSIONS",
  });

  await expect(deviceFilePicker.takePhoto()).rejects.toMatchObject({
    code: "PERMISSION_DENIED",
  });
});

test("Android's photo picker is asked for at most 100 photos", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: null });

  await deviceFilePicker.pickPhotos(200);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      selectionLimit: Platform.select({ android: 100, ios: 200 }),
    }),
  );
});

test("a camera photo is named after the local date", async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 30) });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  ImagePicker.launchCameraAsync.mockResolvedValue({
    assets: [{ uri: "file:///cache/3f2a.jpeg", fileName: "3f2a.jpeg" }],
  });

  const [photo] = await deviceFilePicker.takePhoto();

  expect(photo.name).toBe("IMG_2027-01-08.jpg");
});
