import { createMemoryFileStorage } from "../../../../tests/support/memoryFileStorage";
import { deleteTemporaryFiles } from "../files/directories";
import { recoverCameraFile, withCameraMarker } from "./cameraRecovery";

/** Returns the storage of an app that was killed while the camera wrote `photo`. */
async function interruptCamera(photo) {
  const files = createMemoryFileStorage();
  await new Promise((onLaunch) =>
    withCameraMarker(files, () => new Promise(() => onLaunch())),
  );
  files.contents.set("cache/ImagePicker/1.jpeg", photo);
  return files;
}

test("a photo taken after the app was killed outlives the start's cleanup", async () => {
  const files = await interruptCamera("photo");

  const { uri } = await recoverCameraFile(files);
  await deleteTemporaryFiles(files);

  expect([...files.contents]).toEqual([[uri, "photo"]]);
});

test("the start after a recovery leaves no file", async () => {
  const files = await interruptCamera("photo");
  await recoverCameraFile(files);

  await recoverCameraFile(files);

  expect([...files.contents]).toEqual([]);
});

test("a camera that was cancelled after the kill recovers nothing", async () => {
  expect(await recoverCameraFile(await interruptCamera(""))).toBeNull();
});

test("a copy from the photo library is not taken for a camera photo", async () => {
  const files = createMemoryFileStorage();
  await withCameraMarker(files, async () => {});
  files.contents.set("cache/ImagePicker/2.jpeg", "copy");

  expect(await recoverCameraFile(files)).toBeNull();
});
