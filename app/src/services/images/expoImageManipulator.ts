import {
  ImageManipulator as ExpoImageManipulator,
  SaveFormat,
  type ImageRef,
} from "expo-image-manipulator";
import type { FileStorage } from "../files/FileStorage";
import type { ImageManipulator } from "./ImageManipulator";

const SAVE_FORMATS = {
  jpg: SaveFormat.JPEG,
  png: SaveFormat.PNG,
  webp: SaveFormat.WEBP,
};

export function createExpoImageManipulator(
  files: FileStorage,
): ImageManipulator {
  return {
    async convertImage(sourceUri, targetUri, { format, quality }) {
      const context = ExpoImageManipulator.manipulate(sourceUri);
      let image: ImageRef | undefined;
      try {
        image = await context.renderAsync();
        const { uri } = await image.saveAsync({
          format: SAVE_FORMATS[format],
          compress: quality,
        });
        await files.moveFile(uri, targetUri);
      } finally {
        // Each holds a decoded bitmap, which garbage collection would free too late.
        image?.release();
        context.release();
      }
    },
  };
}
