import type { about as english } from "../en/about";

export const about: typeof english = {
  title: "Información y licencias",
  version: "Versión {{version}}",
  privacyTitle: "Tu privacidad, primero",
  privacyMessage:
    "Sheaf no usa cuentas ni analíticas. Las herramientas funcionan en este dispositivo, salvo las marcadas con una nube, y solo se envía un archivo si tú lo aceptas.",
  licenses: "Licencias de código abierto",
};
