import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import fc from "fast-check";
import { readFileSync } from "node:fs";
import { trimFontTables } from "./trimFontTables";

function renderLetter(fontBytes, family) {
  GlobalFonts.register(Buffer.from(fontBytes), family);
  const context = createCanvas(60, 60).getContext("2d");
  context.font = `40px ${family}`;
  context.fillText("g", 10, 30);
  return context.canvas.toDataURL();
}

test("a trimmed font is smaller and draws the same glyphs", () => {
  const font = new Uint8Array(
    readFileSync(
      require.resolve("@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf"),
    ),
  );

  const trimmed = trimFontTables(font);

  expect(trimmed.length).toBeLessThan(font.length);
  expect(renderLetter(trimmed, "Trimmed")).toBe(renderLetter(font, "Original"));
});

const HEADER_BYTES = 12;
const RECORD_BYTES = 16;

function createFont(tables) {
  const directory = Buffer.alloc(HEADER_BYTES + RECORD_BYTES * tables.length);
  directory.write("OTTO");
  directory.writeUInt16BE(tables.length, 4);
  let position = directory.length;
  tables.forEach(({ tag, data }, index) => {
    const record = directory.subarray(HEADER_BYTES + RECORD_BYTES * index);
    record.write(tag);
    record.writeUInt32BE(position, 8);
    record.writeUInt32BE(data.length, 12);
    position += data.length;
  });
  return new Uint8Array(
    Buffer.concat([directory, ...tables.map(({ data }) => data)]),
  );
}

function readFontTables(font) {
  const buffer = Buffer.from(font);
  return Array.from({ length: buffer.readUInt16BE(4) }, (_, index) => {
    const record = buffer.subarray(HEADER_BYTES + RECORD_BYTES * index);
    const start = record.readUInt32BE(8);
    return {
      tag: record.toString("latin1", 0, 4),
      data: font.slice(start, start + record.readUInt32BE(12)),
    };
  });
}

test("trimming any font drops its layout tables and keeps the others intact", () => {
  const keptTags = ["cmap", "glyf", "head"];
  const table = fc.record({
    tag: fc.constantFrom(...keptTags, "GPOS", "kern"),
    data: fc.uint8Array(),
  });
  fc.assert(
    fc.property(fc.array(table), (tables) => {
      expect(readFontTables(trimFontTables(createFont(tables)))).toEqual(
        tables.filter(({ tag }) => keptTags.includes(tag)),
      );
    }),
  );
});
