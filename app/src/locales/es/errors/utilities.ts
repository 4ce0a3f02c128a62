export const utilityErrors = {
  QR_TEXT_EMPTY: { message: "Escribe el texto o el enlace." },
  QR_TEXT_TOO_LONG: {
    message: "Es demasiado largo para un código QR. Acórtalo o usa un enlace.",
  },
  QR_COLOR_TOO_LIGHT: {
    message: "Las cámaras no leen un color tan claro. Elige uno más oscuro.",
  },
  CONSENT_REQUIRED: {
    message: "Acepta enviar el archivo para usar esta herramienta.",
  },
  ALREADY_PDF: {
    title: "Esto ya es un PDF",
    message: "Este archivo ya es un PDF y no necesita conversión.",
  },
  NO_CONNECTION: {
    title: "Sin conexión",
    message: "Esta herramienta necesita internet. Revisa tu conexión.",
  },
  REMOTE_TIMEOUT: {
    title: "Tardó demasiado",
    message:
      "La conversión no terminó a tiempo. Prueba con una conexión más rápida o un archivo más pequeño.",
  },
  REMOTE_UNSUPPORTED_TYPE: {
    title: "No se puede convertir este formato",
    message:
      "El servicio admite documentos, hojas de cálculo, presentaciones, imágenes y texto UTF-8.",
  },
  REMOTE_CONVERSION_FAILED: {
    title: "No se pudo convertir el archivo",
    message:
      "Está dañado o tiene contraseña. Guarda una copia sin ella e inténtalo de nuevo.",
  },
  REMOTE_INVALID_REPLY: {
    title: "No se recibió un PDF",
    message:
      "Si usas una wifi pública, inicia sesión en la red e inténtalo de nuevo.",
  },
  DNS_FAILED: {
    title: "La consulta falló",
    message:
      "Los servidores de nombres del dominio no respondieron. Inténtalo en un momento.",
  },
  RATE_LIMITED: {
    title: "Demasiadas solicitudes",
    message: "Espera un minuto e inténtalo de nuevo.",
  },
  SERVER_BUSY: {
    title: "El servicio está ocupado",
    message: "Inténtalo de nuevo en un momento.",
  },
  SERVER_ERROR: {
    title: "El servicio tiene un problema",
    message: "Inténtalo más tarde.",
  },
  INVALID_REQUEST: {
    message: "La conexión se cortó. Inténtalo de nuevo.",
  },
  SERVER_NOT_CONFIGURED: {
    title: "Las herramientas en línea no están configuradas",
    message:
      "Esta copia de Sheaf no tiene servidor. Las demás herramientas funcionan.",
  },
};
