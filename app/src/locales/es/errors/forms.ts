export const formErrors = {
  XFA_ONLY_FORM: {
    title: "Este formulario necesita Adobe Reader",
    message:
      "Es un formulario XFA, que solo Adobe Reader puede mostrar y rellenar en un ordenador. Pide al remitente un formulario PDF estándar.",
  },
  FIELD_NOT_FOUND: {
    title: "No se encuentra el campo",
    message: "Este formulario no tiene ningún campo llamado «{{fieldName}}».",
  },
  FIELD_READ_ONLY: {
    title: "Este campo está bloqueado",
    message: "El formulario no permite cambiar «{{fieldName}}».",
  },
  FIELD_VALUE_INVALID: {
    title: "Esta respuesta no es válida",
    message: "Elige una de las respuestas que ofrece «{{fieldName}}».",
  },
  FIELD_VALUE_TOO_LONG: {
    title: "Esta respuesta es demasiado larga",
    message:
      "El límite de caracteres de «{{fieldName}}» es {{maximum, number}}.",
  },
  SIGNATURE_NOT_FOUND: {
    message:
      "No hay ninguna firma en esta imagen. Prueba con una foto más cercana, con tinta oscura sobre papel liso.",
  },
};
