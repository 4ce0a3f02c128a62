export const imageErrors = {
  IMAGE_ANIMATED: {
    title: "This picture is animated",
    message:
      "Compressing would keep only its first frame. For a still picture, use Image to JPG or Image to PNG.",
  },
  IMAGE_HAS_NO_TEXT: {
    title: "No text found",
    message: "Try a sharper, closer photo of printed text.",
  },
  IMAGE_OUTPUT_TOO_LARGE: {
    title: "The result would be too large",
    message: "A picture can be enlarged up to {{maximum}} megapixels.",
  },
  IMAGE_SIDE_INVALID: { message: "Enter a whole number of pixels." },
  IMAGE_SIDE_TOO_LONG: {
    title: "Picture too long for {{format}}",
    message:
      "{{format}} allows up to {{maximum, number}} pixels per side. Resize the picture first.",
  },
  IMAGE_TARGET_TOO_SMALL: { message: "Enter a size of 2 KB or more." },
  IMAGE_TOO_WIDE: {
    title: "Picture too wide",
    message: "Sheaf can edit pictures up to {{maximum, number}} pixels wide.",
  },
  IMAGE_TEXT_EMPTY: { message: "Type the text to put on the photo." },
};
