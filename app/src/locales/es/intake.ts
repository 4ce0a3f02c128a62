import type { intake as english } from "../en/intake";

export const intake: typeof english = {
  opening: "Abriendo",
  password: "Contraseña",
  passwordTitle: "Escribe la contraseña",
  passwordMessage: "«{{fileName}}» está protegido.",
  failure: "«{{fileName}}»\n{{message}}",
  repair: "Reparar este archivo",
  convertRemotely: "Convertir en línea",
  legacyOffice: {
    title: "Formato antiguo de Office",
    message:
      "Sheaf no lee .doc ni .xls en este dispositivo. Guárdalo como .docx o .xlsx, o conviértelo en línea.",
  },
  tiff: {
    title: "Una imagen TIFF",
    message:
      "Sheaf no puede leer TIFF en este dispositivo. Guárdala como JPG o PNG, o conviértela en línea.",
  },
  recoveredPhoto: {
    title: "Tu foto está a salvo",
    message: "El teléfono cerró Sheaf mientras la cámara estaba abierta.",
    addToScan: "Añadir al escaneo",
  },
  removeFile: "Quitar {{fileName}}",
  moveFile: "Mover {{fileName}}",
};
