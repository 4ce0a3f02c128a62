import type { ToolStringsById } from "../../ToolStrings";
import { readingTools } from "./reading";

export const imageTools: ToolStringsById = {
  "compress-image": {
    shortName: "Compress",
    name: "Compress image",
    hint: "Make photos smaller, by quality or to a file size",
    keywords:
      "reduce, shrink, smaller, file size, kb, optimize, photo, picture, email, upload limit",
    progressLabel: "Compressing",
    nameSuffix: "compressed",
    fields: {
      mode: {
        label: "Compress by",
        choices: { quality: "Quality", targetSize: "File size" },
      },
      targetBytes: { label: "No larger than" },
    },
  },
  "resize-image": {
    shortName: "Resize",
    name: "Resize image",
    hint: "Change the width and height, in pixels or percent",
    keywords:
      "dimensions, pixels, scale, width, height, resolution, photo, picture",
    progressLabel: "Resizing",
    nameSuffix: "resized",
  },
  "crop-image": {
    shortName: "Crop",
    name: "Crop image",
    hint: "Keep the part of a photo that matters",
    keywords: "cut, trim, square, aspect ratio, frame, photo, picture",
    progressLabel: "Cropping",
    nameSuffix: "cropped",
  },
  "circle-crop": {
    shortName: "Circle crop",
    name: "Circle crop",
    hint: "Cut out a round picture with transparent corners",
    keywords: "round, avatar, profile picture, circular, photo",
    progressLabel: "Cropping",
    nameSuffix: "circle",
  },
  "rotate-image": {
    shortName: "Rotate",
    name: "Rotate image",
    hint: "Turn or mirror a photo",
    keywords: "turn, flip, mirror, sideways, upside down, photo, picture",
    progressLabel: "Rotating",
    nameSuffix: "rotated",
  },
  "upscale-image": {
    shortName: "Upscale",
    name: "Upscale image",
    hint: "Make a small photo 2× or 4× larger",
    keywords: "enlarge, bigger, increase resolution, lanczos, photo, picture",
    progressLabel: "Enlarging",
    nameSuffix: "upscaled",
  },
  "image-filters": {
    shortName: "Filters",
    name: "Photo filters",
    hint: "Give a photo a new look",
    keywords:
      "effect, black and white, grayscale, greyscale, sepia, vintage, image, picture",
    progressLabel: "Applying the filter",
    nameSuffix: "filtered",
  },
  "adjust-image": {
    shortName: "Adjust",
    name: "Adjust image",
    hint: "Tune light, colour and sharpness",
    keywords:
      "brightness, contrast, saturation, warmth, sharpen, brighten, enhance, photo, picture",
    progressLabel: "Adjusting",
    nameSuffix: "adjusted",
  },
  "text-on-image": {
    shortName: "Add text",
    name: "Text on image",
    hint: "Write a caption or a title on a photo",
    keywords: "caption, title, meme, write, label, photo, picture",
    progressLabel: "Adding the text",
    nameSuffix: "with text",
  },
  "watermark-image": {
    shortName: "Watermark",
    name: "Watermark image",
    hint: "Mark a photo with your name or logo",
    keywords: "logo, copyright, stamp, brand, protect, photo, picture",
    progressLabel: "Adding the watermark",
    nameSuffix: "watermarked",
    fields: {
      kind: { label: "Watermark", choices: { text: "Text", image: "Logo" } },
      text: { label: "Text" },
      arrangement: {
        label: "Layout",
        choices: { single: "Single", tiled: "Tiled" },
      },
      opacity: { label: "Opacity" },
      size: { label: "Size" },
      angle: { label: "Angle" },
      color: { label: "Colour" },
      fontFamily: {
        label: "Font",
        choices: {
          sans: "Sans",
          serif: "Serif",
          mono: "Mono",
        },
      },
    },
  },
  "image-to-jpg": {
    shortName: "To JPG",
    name: "Image to JPG",
    hint: "Convert photos to the format that opens everywhere",
    keywords:
      "convert, jpeg, heic to jpg, png to jpg, webp to jpg, iphone photo, format",
    progressLabel: "Converting",
  },
  "image-to-png": {
    shortName: "To PNG",
    name: "Image to PNG",
    hint: "Convert to a full-quality format with transparency",
    keywords:
      "convert, lossless, transparent, jpg to png, heic to png, webp to png, format",
    progressLabel: "Converting",
  },
  "image-to-webp": {
    shortName: "To WEBP",
    name: "Image to WEBP",
    hint: "Convert to a compact format for the web",
    keywords:
      "convert, website, jpg to webp, png to webp, heic to webp, format",
    progressLabel: "Converting",
  },
  "remove-image-metadata": {
    shortName: "Photo data",
    name: "Remove photo data",
    hint: "Take the location, device and date out of photos",
    keywords:
      "exif, gps, location, metadata, privacy, geotag, strip, image, picture",
    progressLabel: "Removing the metadata",
    nameSuffix: "clean",
  },
  "image-to-text": {
    shortName: "To text",
    name: "Image to text",
    hint: "Copy the words from a photo or a screenshot",
    keywords:
      "ocr, recognize, extract text, copy text, screenshot, photo, picture",
    progressLabel: "Recognizing text",
    fields: {
      language: {
        label: "Language of the text",
        choices: readingTools.ocr?.fields?.language?.choices,
      },
    },
  },
};
