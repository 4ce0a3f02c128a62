import { createPicture } from "./imageFixtures";

/** The ink is two rings, 420 by 120 pixels together. */
export const PHOTOGRAPHED_ASPECT_RATIO = 3.5;

function fillArea(context, color, ...rect) {
  context.fillStyle = color;
  context.fillRect(...rect);
}

/** Returns a photo of ruled, tinted paper on a desk, with a speck and half in shadow. */
export function createSignaturePhoto({ hasInk = true } = {}) {
  return createPicture("jpeg", 800, 500, (context) => {
    fillArea(context, "#efe6d2", 0, 0, 800, 500);
    fillArea(context, "#c4d0e0", 0, 280, 800, 2);
    fillArea(context, "#4a3020", 0, 0, 800, 12);
    fillArea(context, "#000000", 60, 440, 4, 4);
    Object.assign(context, { strokeStyle: "#26307a", lineWidth: 6 });
    for (const x of hasInk ? [290, 510] : []) {
      context.beginPath();
      context.ellipse(x, 250, 97, 57, 0, 0, 2 * Math.PI);
      context.stroke();
    }
    fillArea(context, "rgba(0, 0, 0, 0.55)", 450, 0, 350, 500);
  });
}
