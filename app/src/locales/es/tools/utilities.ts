import type { ToolStringsById } from "../../ToolStrings";

export const utilityTools: ToolStringsById = {
  "qr-code": {
    shortName: "Código QR",
    name: "Código QR",
    hint: "Convierte un enlace o texto en un código QR",
    keywords: "generar, crear, url, wifi, menú",
    fields: {
      color: { label: "Color" },
      sizePixels: { label: "Tamaño" },
      format: { label: "Formato", choices: { png: "PNG", svg: "SVG" } },
    },
  },
  "unit-converter": {
    shortName: "Unidades",
    name: "Conversor de unidades",
    hint: "Longitud, masa, temperatura y más",
    keywords:
      "convertir, métrico, peso, velocidad, superficie, volumen, tiempo, datos, presión, energía, millas, pulgadas, libras, celsius",
  },
  "ip-location": {
    shortName: "IP y ubicación",
    name: "IP y ubicación",
    hint: "Mira tu dirección pública y su ciudad",
    keywords: "cuál es mi ip, dónde estoy, red, vpn, país",
  },
  "dns-lookup": {
    shortName: "Consulta DNS",
    name: "Consulta DNS",
    hint: "Consulta los registros de un dominio",
    keywords: "mx, txt, cname, servidor de nombres, dig, sitio web",
  },
  "user-agent": {
    shortName: "Agente de usuario",
    name: "Agente de usuario",
    hint: "Mira cómo se identifica este dispositivo",
    keywords: "navegador, versión, sistema operativo, user agent",
  },
  "url-parser": {
    shortName: "Analizar URL",
    name: "Analizador de URL",
    hint: "Mira el dominio, la ruta y los parámetros de un enlace",
    keywords: "dirección web, decodificar, puerto, link",
  },
  "powerpoint-to-pdf": {
    shortName: "PowerPoint",
    name: "PowerPoint a PDF",
    hint: "Convierte diapositivas en un PDF",
    keywords: "convertir, pptx, ppt, presentación",
    progressLabel: "Convirtiendo en línea",
  },
  "any-to-pdf": {
    shortName: "Cualquier archivo",
    name: "Cualquier archivo a PDF",
    hint: "Office antiguo, OpenDocument, RTF y más",
    keywords:
      "convertir, doc, xls, odt, ods, odp, rtf, tiff, libreoffice, visio",
    progressLabel: "Convirtiendo en línea",
  },
};
