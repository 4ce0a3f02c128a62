import {
  NULL_PTR,
  type PdfRuntimeModule,
  type Ptr,
} from "@embedpdf/engine-runtime";
import { memoize } from "../memoization/memoize";
import { allocateBytes, withAllocation } from "./runtime";

const SLOT_BYTES = 8;
const SLOT_COUNT = 6;

/** Allocated once, since a page can need thousands of reads. */
const getSlots = memoize((runtime: PdfRuntimeModule): Ptr[] =>
  Array.from({ length: SLOT_COUNT }, () => allocateBytes(runtime, SLOT_BYTES)),
);

/** A PDFium getter that returns the byte count of its string, including the terminator. */
type StringGetter = (buffer: Ptr, byteCount: number) => number;

/** Returns the `count` out-parameters that `fill` writes, or none if it returns false. */
export function readOutputs(
  runtime: PdfRuntimeModule,
  type: "i32" | "f32" | "f64",
  count: 1 | 2 | 3 | 4 | typeof SLOT_COUNT,
  fill: (getPointer: (index: number) => Ptr) => boolean,
): number[] {
  const slots = getSlots(runtime).slice(0, count);
  return fill((index) => slots[index]!)
    ? slots.map((slot) => Number(runtime.mem.peek(slot, type)))
    : [];
}

function readString(
  runtime: PdfRuntimeModule,
  getString: StringGetter,
  decode: (buffer: Ptr) => string,
): string {
  const byteCount = getString(NULL_PTR, 0);
  if (byteCount <= 0) return "";
  return withAllocation(runtime, byteCount, (buffer) => {
    getString(buffer, byteCount);
    return decode(buffer);
  });
}

export function readUtf8(
  runtime: PdfRuntimeModule,
  getString: StringGetter,
): string {
  return readString(runtime, getString, runtime.mem.readU8String);
}

export function readUtf16(
  runtime: PdfRuntimeModule,
  getString: StringGetter,
): string {
  return readString(runtime, getString, runtime.mem.readU16String);
}
