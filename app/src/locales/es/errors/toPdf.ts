export const toPdfErrors = {
  IMAGE_TOO_LARGE: {
    title: "Imagen demasiado grande",
    message:
      "Esta imagen tiene más de {{maximum}} megapíxeles. Elige una más pequeña.",
  },
  IMAGE_UNREADABLE: {
    title: "No se puede leer la imagen",
    message: "Está dañada o este dispositivo no puede leer su formato.",
  },
  NAMED_IMAGE_TOO_LARGE: {
    title: "Hay una imagen demasiado grande",
    message:
      "«{{fileName}}» tiene más de {{maximum}} megapíxeles. Vuelve atrás y quítala.",
  },
  NAMED_IMAGE_UNREADABLE: {
    title: "No se puede leer una imagen",
    message:
      "«{{fileName}}» está dañada o este dispositivo no puede leer su formato. Vuelve atrás y quítala.",
  },
  PRINT_FAILED: {
    title: "No se pudieron crear las páginas",
    message: "Cierra otras apps para liberar memoria y vuelve a intentarlo.",
  },
  NOTHING_TO_PRINT: {
    title: "No hay nada que convertir",
    message: "Este archivo no tiene nada que poner en una página.",
  },
  TEXT_ENCODING_UNSUPPORTED: {
    title: "No se puede leer el texto",
    message:
      "El archivo no está guardado como UTF-8 y algunas letras saldrían mal. Guárdalo de nuevo con la codificación UTF-8 (en Excel, «CSV UTF-8»).",
  },
  TEXT_FILE_TOO_LARGE: {
    title: "Demasiado texto",
    message:
      "Esta herramienta admite archivos de hasta {{maximum}} MB. Divide el archivo y convierte cada parte.",
  },
  TOO_MANY_LINES: {
    title: "Demasiado texto",
    message:
      "Este archivo supera las {{maximum, number}} líneas. Divídelo y convierte cada parte.",
  },
  JSON_MALFORMED: {
    title: "El JSON no es válido",
    message:
      "Falta o sobra algo en la línea {{line}}. Texto a PDF puede convertir el archivo tal como está.",
  },
  CSV_MALFORMED: {
    title: "No se pueden separar las columnas",
    message: "Hay unas comillas mal cerradas en la línea {{line}}.",
  },
  SVG_MALFORMED: {
    title: "No se puede leer el dibujo",
    message:
      "El SVG está dañado o incompleto. Vuelve a exportarlo o a descargarlo.",
  },
  OFFICE_FILE_ENCRYPTED: {
    title: "Este archivo tiene contraseña",
    message:
      "Quita la contraseña en Word o Excel y vuelve a elegir el archivo.",
  },
  OFFICE_FILE_TOO_LARGE: {
    title: "Demasiado contenido",
    message:
      "Este archivo contiene más de lo que un teléfono puede procesar. Divídelo y convierte cada parte.",
  },
  OFFICE_FILE_UNREADABLE: {
    title: "No se puede convertir aquí",
    message:
      "Está dañado o tiene un formato que Sheaf no puede leer en este dispositivo. Puede que funcione convertirlo en línea.",
  },
};
