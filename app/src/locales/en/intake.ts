export const intake = {
  opening: "Opening",
  password: "Password",
  passwordTitle: "Enter the password",
  passwordMessage: "“{{fileName}}” is protected.",
  failure: "“{{fileName}}”\n{{message}}",
  repair: "Repair this file",
  convertRemotely: "Use Any File to PDF",
  legacyOffice: {
    title: "An older Office format",
    message:
      "Sheaf can’t open .doc or .xls on this device. Save it as .docx or .xlsx, or convert it online.",
  },
  tiff: {
    title: "A TIFF picture",
    message:
      "Sheaf can’t read TIFF on this device. Save it as JPG or PNG, or convert it online.",
  },
  recoveredPhoto: {
    title: "Your photo is safe",
    message: "Your phone closed Sheaf while the camera was open.",
    addToScan: "Add to scan",
  },
  removeFile: "Remove {{fileName}}",
  moveFile: "Move {{fileName}}",
};
