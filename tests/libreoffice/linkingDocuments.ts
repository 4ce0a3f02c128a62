import { strToU8, zipSync } from "fflate";

const ODF = "urn:oasis:names:tc:opendocument:xmlns";

function createOpenDocument(kind, body) {
  const mimeType = `application/vnd.oasis.opendocument.${kind}`;
  const namespaces = `xmlns:office="${ODF}:office:1.0" xmlns:text="${ODF}:text:1.0" xmlns:table="${ODF}:table:1.0" xmlns:draw="${ODF}:drawing:1.0" xmlns:svg="${ODF}:svg-compatible:1.0" xmlns:of="${ODF}:of:1.2" xmlns:xlink="http://www.w3.org/1999/xlink"`;
  const entries = {
    mimetype: strToU8(mimeType),
    "content.xml": strToU8(
      `<office:document-content ${namespaces}><office:body><office:${kind}>${body}</office:${kind}></office:body></office:document-content>`,
    ),
    "META-INF/manifest.xml": strToU8(
      `<manifest:manifest xmlns:manifest="${ODF}:manifest:1.0"><manifest:file-entry manifest:full-path="/" manifest:media-type="${mimeType}"/><manifest:file-entry manifest:full-path="content.xml" manifest:media-type="text/xml"/></manifest:manifest>`,
    ),
  };
  return zipSync(entries, { level: 0 });
}

/** Documents that link to `${baseUrl}.png` and `${baseUrl}.txt` instead of embedding them. */
export const LINKING_DOCUMENTS = {
  "page.html": (baseUrl) =>
    `<html><head><link rel="stylesheet" href="${baseUrl}.txt"></head><body><p>Page</p><img src="${baseUrl}.png"><iframe src="${baseUrl}.txt"></iframe></body></html>`,
  "drawing.svg": (baseUrl) =>
    `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="100" height="100"><rect width="5" height="5"/><image width="80" height="80" xlink:href="${baseUrl}.png"/></svg>`,
  "memo.rtf": (baseUrl) =>
    String.raw`{\rtf1 Memo {\field{\*\fldinst INCLUDEPICTURE "${baseUrl}.png" \\d}{\fldrslt}}{\field{\*\fldinst INCLUDETEXT "${baseUrl}.txt"}{\fldrslt}}}`,
  "letter.odt": (baseUrl) =>
    createOpenDocument(
      "text",
      `<text:p><draw:frame text:anchor-type="as-char" svg:width="3cm" svg:height="3cm"><draw:image xlink:href="${baseUrl}.png"/></draw:frame></text:p><text:section text:name="Linked"><text:section-source xlink:href="${baseUrl}.txt" text:filter-name="Text"/><text:p/></text:section>`,
    ),
  "sheet.ods": (baseUrl) =>
    createOpenDocument(
      "spreadsheet",
      `<table:table><table:table-row><table:table-cell table:formula="of:=WEBSERVICE(&quot;${baseUrl}.txt&quot;)"/></table:table-row><table:table-row><table:table-cell table:formula="of:=['${baseUrl}.txt'#$Sheet1.A1]"/></table:table-row></table:table>`,
    ),
};
