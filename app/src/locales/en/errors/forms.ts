export const formErrors = {
  XFA_ONLY_FORM: {
    title: "This form needs Adobe Reader",
    message:
      "It is an XFA form, which only Adobe Reader on a computer can show and fill. Ask the sender for a standard PDF form.",
  },
  FIELD_NOT_FOUND: {
    title: "Field not found",
    message: "This form has no field named “{{fieldName}}”.",
  },
  FIELD_READ_ONLY: {
    title: "This field is locked",
    message: "The form doesn’t allow changes to “{{fieldName}}”.",
  },
  FIELD_VALUE_INVALID: {
    title: "This answer doesn’t fit",
    message: "Choose one of the answers that “{{fieldName}}” offers.",
  },
  FIELD_VALUE_TOO_LONG: {
    title: "This answer is too long",
    message: "“{{fieldName}}” has a character limit of {{maximum, number}}.",
  },
  SIGNATURE_NOT_FOUND: {
    message:
      "No signature found in this picture. Try a closer photo of dark ink on plain paper.",
  },
};
