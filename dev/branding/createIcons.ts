import { writeFileSync } from "node:fs";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { LIGHT_PALETTE } from "@sheaf/app/app/theme/palettes";

const ICON_SIZE = 1024;
// Android masks an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_SCALE = 0.68;
const { brandStart, brandEnd, paper, primaryContainer } = LIGHT_PALETTE;

const BACKGROUND = `
  <linearGradient id="brand" x2="1" y2="1"><stop stop-color="${brandStart}"/><stop offset="1" stop-color="${brandEnd}"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#brand)"/>`;

function drawPage(angle: number, opacity: number): string {
  return `<rect x="322" y="250" width="380" height="500" rx="44" fill="${paper}" opacity="${opacity}" transform="rotate(${angle} 512 940)"/>`;
}

function drawFannedPages(scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    ${drawPage(-16, 0.55)}${drawPage(16, 0.55)}${drawPage(0, 1)}
    <rect x="382" y="330" width="170" height="40" rx="20" fill="${brandStart}"/>
    <path d="M396 440h232M396 510h232M396 580h232M396 650h130" stroke="${primaryContainer}" stroke-width="30" stroke-linecap="round"/>
  </g>`;
}

async function writeIcon(fileName: string, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">${content}</svg>`;
  const canvas = createCanvas(ICON_SIZE, ICON_SIZE);
  canvas.getContext("2d").drawImage(await loadImage(Buffer.from(svg)), 0, 0);
  writeFileSync(
    new URL(`../../app/assets/${fileName}`, import.meta.url),
    canvas.toBuffer("image/png"),
  );
}

await writeIcon("icon.png", BACKGROUND + drawFannedPages(1));
await writeIcon("adaptive-background.png", BACKGROUND);
await writeIcon("adaptive-foreground.png", drawFannedPages(ADAPTIVE_SCALE));
