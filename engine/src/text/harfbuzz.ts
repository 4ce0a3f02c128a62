import { memoizeAsync } from "../memoization/memoizeAsync";
import { loadWasmModule } from "../worker/assets";

const WASM_PAGE_BYTES = 65_536;
const WASM_HEADER = [0x00, 0x61, 0x73, 0x6d, 1, 0, 0, 0];
const WASM_SECTION_IDS = { type: 1, import: 2, export: 7 };
const WASM_FUNCTION_TYPE = 0x60;
const WASM_VALUE_TYPES = { i32: 0x7f, f32: 0x7d };

type FunctionName =
  | "__wasm_call_ctors"
  | "malloc"
  | "free"
  | "hb_blob_create"
  | "hb_shape"
  | "hb_ot_name_get_utf16"
  | "hb_face_create"
  | `hb_font_${"create" | "get_face" | "set_scale" | "get_nominal_glyph" | "get_glyph_h_advance" | "draw_glyph"}`
  | `hb_buffer_${"create" | "destroy" | "add_utf16" | "set_direction" | "guess_segment_properties"}`
  | `hb_buffer_get_${"length" | "glyph_infos" | "glyph_positions"}`
  | `hb_draw_funcs_${"create" | `set_${"move" | "line" | "quadratic"}_to_func`}`;

/** HarfBuzz's C API. */
export type HarfBuzz = Record<
  FunctionName,
  (...parameters: number[]) => number
> & {
  memory: WebAssembly.Memory;
  __indirect_function_table: WebAssembly.Table;
};

/**
 * Returns this worker's instance. The JavaScript wrapper of harfbuzzjs fetches
 * its binary in a top-level await, and a classic blob worker can do neither.
 */
export const getHarfBuzz = memoizeAsync(async (): Promise<HarfBuzz> => {
  const abort = (): never => {
    throw new WebAssembly.RuntimeError("HarfBuzz aborted");
  };
  const resizeHeap = (byteCount: number): boolean => {
    const { memory } = harfBuzz;
    memory.grow(
      Math.ceil((byteCount - memory.buffer.byteLength) / WASM_PAGE_BYTES),
    );
    return true;
  };
  const instance = await WebAssembly.instantiate(
    await loadWasmModule("harfbuzz.wasm"),
    {
      wasi_snapshot_preview1: { proc_exit: abort },
      env: {
        emscripten_resize_heap: resizeHeap,
        _abort_js: abort,
        _setitimer_js: abort,
        _emscripten_runtime_keepalive_clear: abort,
      },
    },
  );
  const harfBuzz = instance.exports as HarfBuzz;
  harfBuzz.__wasm_call_ctors();
  return harfBuzz;
});

/**
 * Returns a C function pointer to `callback`. A table holds only WASM functions,
 * so the callback passes through a module that imports and exports it under the name "".
 */
export function createFunctionPointer(
  { __indirect_function_table: table }: HarfBuzz,
  parameterTypes: readonly (keyof typeof WASM_VALUE_TYPES)[],
  callback: (...parameters: number[]) => void,
): number {
  const encodeSection = (id: number, entry: number[]): number[] => [
    id,
    entry.length + 1,
    1,
    ...entry,
  ];
  const types = parameterTypes.map((type) => WASM_VALUE_TYPES[type]);
  const module = new WebAssembly.Module(
    Uint8Array.from([
      ...WASM_HEADER,
      ...encodeSection(WASM_SECTION_IDS.type, [
        WASM_FUNCTION_TYPE,
        types.length,
        ...types,
        0,
      ]),
      ...encodeSection(WASM_SECTION_IDS.import, [0, 0, 0, 0]),
      ...encodeSection(WASM_SECTION_IDS.export, [0, 0, 0]),
    ]),
  );
  const pointer = table.grow(1);
  table.set(
    pointer,
    new WebAssembly.Instance(module, { "": { "": callback } }).exports[""],
  );
  return pointer;
}
