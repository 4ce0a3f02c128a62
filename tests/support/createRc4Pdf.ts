import { createHash } from "node:crypto";
import { PDFDocument, PDFHexString, PDFName, StandardFonts } from "pdf-lib";

const PADDING = Buffer.from(
  "28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a",
  "hex",
);
const PERMISSIONS = Buffer.from("fcffffff", "hex");
const FILE_ID = Buffer.alloc(16, 1);

const deriveKey = (length, ...parts) =>
  createHash("md5").update(Buffer.concat(parts)).digest().subarray(0, length);
const toPdfString = (bytes) => PDFHexString.of(bytes.toString("hex"));

// Node's OpenSSL has no RC4, and libpdf writes only AES-256.
function encryptRc4(key, data) {
  const state = Array.from({ length: 256 }, (_, index) => index);
  const swapEntries = (i, j) => ([state[i], state[j]] = [state[j], state[i]]);
  for (let i = 0, j = 0; i < 256; i++) {
    j = (j + state[i] + key[i % key.length]) % 256;
    swapEntries(i, j);
  }
  let j = 0;
  return Buffer.from(data).map((byte, index) => {
    const i = (index + 1) % 256;
    j = (j + state[i]) % 256;
    swapEntries(i, j);
    return byte ^ state[(state[i] + state[j]) % 256];
  });
}

/** Returns a page for each text, under 40-bit RC4 (ISO 32000-1, 7.6.3). */
export async function createRc4Pdf(
  pageTexts,
  passwordBytes,
  { hasFileId = true, streamEntries = {} } = {},
) {
  const password = Buffer.concat([passwordBytes, PADDING], 32);
  const ownerHash = encryptRc4(deriveKey(5, password), password);
  const fileId = hasFileId ? FILE_ID : Buffer.alloc(0);
  const key = deriveKey(5, password, ownerHash, PERMISSIONS, fileId);

  const document = await PDFDocument.create({ updateMetadata: false });
  const { context } = document;
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const text of pageTexts) {
    const ref = context.nextRef();
    const objectKey = deriveKey(
      10,
      key,
      Buffer.of(ref.objectNumber, 0, 0, 0, 0),
    );
    context.assign(
      ref,
      context.stream(
        encryptRc4(objectKey, `BT /F 20 Tf 50 300 Td (${text}) Tj ET`),
        streamEntries,
      ),
    );
    const { node } = document.addPage();
    node.set(PDFName.Contents, ref);
    node.set(PDFName.Resources, context.obj({ Font: { F: font.ref } }));
  }
  if (hasFileId)
    context.trailerInfo.ID = context.obj([FILE_ID, FILE_ID].map(toPdfString));
  context.trailerInfo.Encrypt = context.register(
    context.obj({
      Filter: "Standard",
      V: 1,
      R: 2,
      P: PERMISSIONS.readInt32LE(),
      O: toPdfString(ownerHash),
      U: toPdfString(encryptRc4(key, PADDING)),
    }),
  );
  return document.save({ useObjectStreams: false });
}
