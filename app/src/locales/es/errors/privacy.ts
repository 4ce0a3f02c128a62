import type { privacyErrors as english } from "../../en/errors/privacy";

export const privacyErrors: typeof english = {
  TARGET_SIZE_INVALID: { message: "Escribe un tamaño, como 200 KB." },
  PASSWORD_TOO_SHORT: { message: "Usa al menos 6 caracteres." },
  PASSWORD_TOO_LONG: {
    message: "Es demasiado larga para un PDF. Usa una contraseña más corta.",
  },
  PASSWORDS_DIFFER: { message: "Escribe la misma contraseña otra vez." },
  NOT_ENCRYPTED: {
    title: "Ya está desbloqueado",
    message: "Este archivo no tiene contraseña.",
  },
  OWNERSHIP_NOT_CONFIRMED: { message: "Marca la casilla para continuar." },
  NOTHING_MARKED: {
    message: "Busca palabras, dibuja un recuadro o elige páginas.",
  },
  NO_MATCHES: {
    title: "Nada que censurar",
    message: "Esas palabras no están en este archivo.",
  },
  SCANS_NOT_SEARCHED: {
    title: "No se buscó en algunas páginas",
    message:
      "Son imágenes sin texto. Reconoce su texto o dibuja recuadros sobre ellas.",
  },
  NOTHING_RECOVERED: {
    title: "No se pudo recuperar ninguna página",
    message:
      "Falta demasiado de este archivo. Descárgalo de nuevo o pide otra copia.",
  },
  ENCRYPTED_FILE_UNREPAIRABLE: {
    title: "Este archivo no se puede reparar",
    message:
      "Tiene contraseña y la parte que lo desbloquea está dañada. Pide otra copia.",
  },
};
