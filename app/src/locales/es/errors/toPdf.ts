export const toPdfErrors = {
  IMAGE_TOO_LARGE: "Esta imagen tiene más de {{maximum}} megapíxeles.",
  IMAGE_UNREADABLE:
    "Esta imagen está dañada o este dispositivo no puede leer su formato.",
  NAMED_IMAGE_TOO_LARGE:
    "«{{fileName}}» tiene más de {{maximum}} megapíxeles. Quítala y vuelve a intentarlo.",
  NAMED_IMAGE_UNREADABLE:
    "«{{fileName}}» está dañada o este dispositivo no puede leer su formato. Quítala y vuelve a intentarlo.",
  PRINT_FAILED:
    "Tu dispositivo no pudo maquetar estas páginas. Cierra otras apps y vuelve a intentarlo.",
  NOTHING_TO_PRINT: "Este archivo no tiene nada que poner en una página.",
  TEXT_ENCODING_UNSUPPORTED:
    "Este archivo no está guardado como UTF-8 y algunas letras saldrían mal. Guárdalo de nuevo con la codificación UTF-8 (en Excel, «CSV UTF-8»).",
  TEXT_FILE_TOO_LARGE:
    "Este archivo ocupa más de {{maximum}} MB, demasiado texto para maquetar. Divídelo y convierte cada parte.",
  TOO_MANY_LINES:
    "Este archivo supera las {{maximum, number}} líneas. Divídelo y convierte cada parte.",
  JSON_MALFORMED: "Este JSON no es válido. Revisa la línea {{line}}.",
  CSV_MALFORMED:
    "Hay unas comillas mal cerradas en la línea {{line}} y no se pueden separar las columnas.",
  SVG_MALFORMED: "Este SVG está dañado o incompleto.",
  LEGACY_OFFICE_FILE:
    "Es un archivo de Office antiguo (.doc o .xls) que no se puede convertir en este dispositivo. «Cualquier archivo a PDF» puede convertirlo en línea.",
  OFFICE_FILE_ENCRYPTED:
    "Este archivo tiene contraseña. Quítala en Word o Excel y vuelve a intentarlo.",
  OFFICE_FILE_TOO_LARGE:
    "Este archivo tiene demasiado contenido para convertirlo en un teléfono. Divídelo y convierte cada parte.",
  OFFICE_FILE_UNREADABLE:
    "Este archivo está dañado o usa algo que no se puede convertir en este dispositivo. Puede que «Cualquier archivo a PDF» lo consiga en línea.",
};
