import { strToU8 } from "fflate";

export interface ObjectStreamMember {
  objectNumber: number;
  body: string;
}

/** Returns the uncompressed data of an object stream, and its /First offset. */
export function packObjectStream(members: readonly ObjectStreamMember[]): {
  data: Uint8Array;
  firstOffset: number;
} {
  let header = "";
  let bodies = "";
  for (const { objectNumber, body } of members) {
    header += `${objectNumber} ${bodies.length} `;
    bodies += `${body}\n`;
  }
  return { data: strToU8(header + bodies, true), firstOffset: header.length };
}
