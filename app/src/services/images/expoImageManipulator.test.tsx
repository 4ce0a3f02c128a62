import { ImageManipulator } from "expo-image-manipulator";
import { createExpoImageManipulator } from "./expoImageManipulator";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png", WEBP: "webp" },
}));

function startConversion(saveAsync) {
  const files = { moveFile: jest.fn() };
  const release = jest.fn();
  ImageManipulator.manipulate.mockReturnValue({
    release,
    renderAsync: async () => ({ saveAsync, release }),
  });
  const conversion = createExpoImageManipulator(files).convertImage(
    "file:///in",
    "file:///out.jpg",
    { format: "jpg", quality: 0.9 },
  );
  return { conversion, files, release };
}

test("the saved picture is moved to its target", async () => {
  const saveAsync = jest.fn(async () => ({ uri: "file:///saved.jpg" }));
  const { conversion, files } = startConversion(saveAsync);

  await conversion;

  expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.9 });
  expect(files.moveFile).toHaveBeenCalledWith(
    "file:///saved.jpg",
    "file:///out.jpg",
  );
});

test("a failed save releases both native bitmaps", async () => {
  const { conversion, release } = startConversion(() =>
    Promise.reject(new Error("disk full")),
  );

  await expect(conversion).rejects.toThrow("disk full");
  expect(release).toHaveBeenCalledTimes(2);
});
