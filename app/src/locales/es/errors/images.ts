export const imageErrors = {
  IMAGE_ANIMATED: {
    title: "Esta imagen es animada",
    message:
      "Al comprimirla solo quedaría el primer fotograma. Para obtener una imagen fija, usa «Imagen a JPG» o «Imagen a PNG».",
  },
  IMAGE_HAS_NO_TEXT: {
    title: "No se encontró texto",
    message: "Prueba con una foto más nítida y cercana de un texto impreso.",
  },
  IMAGE_OUTPUT_TOO_LARGE: {
    title: "El resultado sería demasiado grande",
    message: "Una imagen se puede ampliar hasta {{maximum}} megapíxeles.",
  },
  IMAGE_SIDE_INVALID: { message: "Escribe un número entero de píxeles." },
  IMAGE_SIDE_TOO_LONG: {
    title: "Imagen demasiado larga para {{format}}",
    message:
      "{{format}} admite hasta {{maximum, number}} píxeles por lado. Reduce antes la imagen.",
  },
  IMAGE_TARGET_TOO_SMALL: { message: "Escribe un tamaño de 2 KB o más." },
  IMAGE_TOO_WIDE: {
    title: "Imagen demasiado ancha",
    message:
      "Sheaf puede editar imágenes de hasta {{maximum, number}} píxeles de ancho.",
  },
  IMAGE_TEXT_EMPTY: { message: "Escribe el texto que irá en la foto." },
};
