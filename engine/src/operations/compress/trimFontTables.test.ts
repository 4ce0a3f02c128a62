import { readFileSync } from "node:fs";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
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
