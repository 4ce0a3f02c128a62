import {
  createPdfRuntime,
  type PdfRuntimeModule,
  type Ptr,
} from "@embedpdf/engine-runtime";
import { ensureInitialized } from "@embedpdf/engine-services";
import { memoizeAsync } from "../memoization/memoizeAsync";
import { loadInstantiateWasmHook } from "../worker/assets";
import { trackSystemFontRequests } from "./systemFontRequests";

/** Returns this worker's PDFium instance. */
export const getPdfRuntime = memoizeAsync(
  async (): Promise<PdfRuntimeModule> => {
    const instantiateWasm = await loadInstantiateWasmHook("pdfium.wasm");
    const runtime = await createPdfRuntime({
      prefer: "wasm",
      wasm: { instantiateWasm },
    });
    ensureInitialized(runtime);
    trackSystemFontRequests(runtime);
    return runtime;
  },
);

export function allocateBytes(
  { mem }: PdfRuntimeModule,
  byteCount: number,
): Ptr {
  const pointer = mem.alloc(byteCount);
  if (!pointer)
    throw new WebAssembly.RuntimeError(
      `allocation of ${byteCount} bytes failed`,
    );
  return pointer;
}

/** Runs `action` with a temporary allocation on the WASM heap. */
export function withAllocation<Result>(
  runtime: PdfRuntimeModule,
  byteCount: number,
  action: (pointer: Ptr) => Result,
): Result {
  const pointer = allocateBytes(runtime, byteCount);
  try {
    return action(pointer);
  } finally {
    runtime.mem.free(pointer);
  }
}

/** Runs `action` with `values` as a C float array, such as an FS_MATRIX or FS_RECTF. */
export function withFloats<Result>(
  runtime: PdfRuntimeModule,
  values: readonly number[],
  action: (pointer: Ptr) => Result,
): Result {
  const bytes = new Uint8Array(Float32Array.from(values).buffer);
  return withAllocation(runtime, bytes.length, (pointer) => {
    runtime.mem.writeBytes(pointer, bytes);
    return action(pointer);
  });
}

/** Returns the `count` floats that `fill` writes, or none if it returns false. */
export function readFloats(
  runtime: PdfRuntimeModule,
  count: number,
  fill: (pointer: Ptr) => boolean,
): number[] {
  const byteCount = count * Float32Array.BYTES_PER_ELEMENT;
  return withAllocation(runtime, byteCount, (pointer) =>
    fill(pointer)
      ? [...new Float32Array(runtime.mem.readBytes(pointer, byteCount).buffer)]
      : [],
  );
}
