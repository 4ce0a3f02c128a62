import type { ToolStringsById } from "../../ToolStrings";

export const utilityTools: ToolStringsById = {
  "qr-code": {
    shortName: "QR code",
    name: "QR code",
    hint: "Turn a link or text into a QR code",
    keywords: "generate, barcode, url, wifi, menu",
    fields: {
      color: { label: "Colour" },
      sizePixels: { label: "Size" },
      format: { label: "Format", choices: { png: "PNG", svg: "SVG" } },
    },
  },
  "unit-converter": {
    shortName: "Units",
    name: "Unit converter",
    hint: "Length, mass, temperature and more",
    keywords:
      "metric, imperial, weight, speed, area, volume, time, data, pressure, energy, miles, inches, pounds, celsius, fahrenheit",
  },
  "ip-location": {
    shortName: "IP & location",
    name: "IP & location",
    hint: "See your public address and its city",
    keywords: "what is my ip, where am i, network, vpn, country",
  },
  "dns-lookup": {
    shortName: "DNS lookup",
    name: "DNS lookup",
    hint: "Find the records of a domain",
    keywords: "mx, txt, cname, name server, dig, nslookup, website",
  },
  "user-agent": {
    shortName: "User agent",
    name: "User agent",
    hint: "See how this device describes itself",
    keywords: "browser, version, operating system, web view",
  },
  "url-parser": {
    shortName: "URL parser",
    name: "URL parser",
    hint: "See the host, path and query of a link",
    keywords: "web address, parameters, decode, port",
  },
  "powerpoint-to-pdf": {
    shortName: "PowerPoint",
    name: "PowerPoint to PDF",
    hint: "Turn slides into a PDF",
    keywords: "convert, pptx, ppt, presentation, deck",
    progressLabel: "Converting online",
  },
  "any-to-pdf": {
    shortName: "Any file",
    name: "Any File to PDF",
    hint: "Older Office, OpenDocument, RTF and more",
    keywords:
      "convert, doc, xls, odt, ods, odp, rtf, tiff, libreoffice, visio, publisher",
    progressLabel: "Converting online",
  },
};
