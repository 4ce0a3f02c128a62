import type { ToolStringsById } from "../../ToolStrings";
import { readingTools } from "./reading";

export const imageTools: ToolStringsById = {
  "compress-image": {
    shortName: "Comprimir",
    name: "Comprimir imagen",
    hint: "Reduce tus fotos por calidad o a un tamaño de archivo",
    keywords:
      "reducir, aligerar, peso, tamaño, kb, optimizar, foto, correo, límite de subida",
    progressLabel: "Comprimiendo",
    nameSuffix: "comprimida",
    fields: {
      mode: {
        label: "Comprimir por",
        choices: { quality: "Calidad", targetSize: "Tamaño" },
      },
      targetBytes: { label: "Tamaño máximo" },
    },
  },
  "resize-image": {
    shortName: "Tamaño",
    name: "Tamaño de imagen",
    hint: "Cambia el ancho y el alto, en píxeles o en porcentaje",
    keywords:
      "redimensionar, dimensiones, píxeles, escalar, ancho, alto, resolución, foto",
    progressLabel: "Cambiando el tamaño",
    nameSuffix: "redimensionada",
  },
  "crop-image": {
    shortName: "Recortar",
    name: "Recortar imagen",
    hint: "Quédate con la parte de la foto que importa",
    keywords: "cortar, cuadrado, proporción, encuadrar, foto",
    progressLabel: "Recortando",
    nameSuffix: "recortada",
  },
  "circle-crop": {
    shortName: "Círculo",
    name: "Recorte circular",
    hint: "Recorta una imagen redonda con las esquinas transparentes",
    keywords: "redondo, avatar, foto de perfil, círculo",
    progressLabel: "Recortando",
    nameSuffix: "círculo",
  },
  "rotate-image": {
    shortName: "Girar",
    name: "Girar imagen",
    hint: "Gira o voltea una foto",
    keywords: "rotar, voltear, espejo, de lado, al revés, foto",
    progressLabel: "Girando",
    nameSuffix: "girada",
  },
  "upscale-image": {
    shortName: "Ampliar",
    name: "Ampliar imagen",
    hint: "Haz una foto 2 o 4 veces más grande",
    keywords: "agrandar, aumentar resolución, escalar, lanczos, foto",
    progressLabel: "Ampliando",
    nameSuffix: "ampliada",
  },
  "image-filters": {
    shortName: "Filtros",
    name: "Filtros de foto",
    hint: "Dale un aire nuevo a una foto",
    keywords:
      "efecto, blanco y negro, escala de grises, sepia, vintage, imagen",
    progressLabel: "Aplicando el filtro",
    nameSuffix: "con filtro",
  },
  "adjust-image": {
    shortName: "Ajustar",
    name: "Ajustar imagen",
    hint: "Retoca la luz, el color y la nitidez",
    keywords:
      "brillo, contraste, saturación, calidez, nitidez, aclarar, mejorar, foto",
    progressLabel: "Ajustando",
    nameSuffix: "ajustada",
  },
  "text-on-image": {
    shortName: "Añadir texto",
    name: "Texto en imagen",
    hint: "Escribe un pie o un título sobre una foto",
    keywords: "pie de foto, título, meme, escribir, rótulo, foto",
    progressLabel: "Añadiendo el texto",
    nameSuffix: "con texto",
  },
  "watermark-image": {
    shortName: "Marca de agua",
    name: "Marca de agua en foto",
    hint: "Pon tu nombre o tu logo como marca de agua",
    keywords: "marca de agua, logo, derechos, sello, proteger, foto",
    progressLabel: "Añadiendo la marca de agua",
    nameSuffix: "con marca de agua",
    fields: {
      kind: {
        label: "Tipo de marca",
        choices: { text: "Texto", image: "Logo" },
      },
      text: { label: "Texto" },
      arrangement: {
        label: "Disposición",
        choices: { single: "Una vez", tiled: "En mosaico" },
      },
      opacity: { label: "Opacidad" },
      size: { label: "Tamaño" },
      angle: { label: "Ángulo" },
      color: { label: "Color" },
      fontFamily: {
        label: "Fuente",
        choices: {
          sans: "Sans",
          serif: "Serif",
          mono: "Mono",
        },
      },
    },
  },
  "image-to-jpg": {
    shortName: "A JPG",
    name: "Imagen a JPG",
    hint: "Convierte fotos al formato que se abre en todas partes",
    keywords:
      "convertir, jpeg, heic a jpg, png a jpg, webp a jpg, foto de iphone, formato",
    progressLabel: "Convirtiendo",
  },
  "image-to-png": {
    shortName: "A PNG",
    name: "Imagen a PNG",
    hint: "Convierte a un formato sin pérdida y con transparencia",
    keywords:
      "convertir, sin pérdida, transparente, jpg a png, heic a png, webp a png, formato",
    progressLabel: "Convirtiendo",
  },
  "image-to-webp": {
    shortName: "A WEBP",
    name: "Imagen a WEBP",
    hint: "Convierte a un formato ligero para la web",
    keywords:
      "convertir, sitio web, jpg a webp, png a webp, heic a webp, formato",
    progressLabel: "Convirtiendo",
  },
  "remove-image-metadata": {
    shortName: "Datos de foto",
    name: "Quitar datos de foto",
    hint: "Quita de tus fotos la ubicación, el dispositivo y la fecha",
    keywords:
      "exif, gps, ubicación, metadatos, privacidad, geoetiqueta, imagen",
    progressLabel: "Quitando los metadatos",
    nameSuffix: "limpia",
  },
  "image-to-text": {
    shortName: "A texto",
    name: "Imagen a texto",
    hint: "Copia el texto de una foto o una captura de pantalla",
    keywords: "ocr, reconocer, extraer texto, copiar texto, captura, foto",
    progressLabel: "Reconociendo el texto",
    fields: {
      language: {
        label: "Idioma del texto",
        choices: readingTools.ocr?.fields?.language?.choices,
      },
    },
  },
};
