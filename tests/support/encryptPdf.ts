import { PDF } from "@libpdf/core";

export async function encryptPdf(bytes, userPassword) {
  const pdf = await PDF.load(bytes);
  pdf.setProtection({ userPassword, ownerPassword: "owner-password" });
  return pdf.save();
}
