import {
  NULL_PTR,
  type PdfRuntimeModule,
  type Ptr,
} from "@embedpdf/engine-runtime";
import { withAllocation } from "./runtime";

const SLOT_BYTES = 8;

/** A PDFium getter that returns the byte count of its string, including the terminator. */
type StringGetter = (buffer: Ptr, byteCount: number) => number;

/** Returns the `count` out-parameters that `fill` writes, or none if it returns false. */
export function readOutputs(
  runtime: PdfRuntimeModule,
  type: "i32" | "f32" | "f64",
  count: number,
  fill: (getPointer: (index: number) => Ptr) => boolean,
): number[] {
  return withAllocation(runtime, count * SLOT_BYTES, (buffer) => {
    const getPointer = (index: number): Ptr =>
      (buffer + BigInt(index * SLOT_BYTES)) as Ptr;
    return Array.from({ length: fill(getPointer) ? count : 0 }, (_, index) =>
      Number(runtime.mem.peek(getPointer(index), type)),
    );
  });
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
