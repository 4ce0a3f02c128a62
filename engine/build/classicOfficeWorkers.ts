import { readFile } from "node:fs/promises";
import type { Plugin } from "esbuild";

const MODULE_WORKER_PRELUDE = '"URL.revokeObjectURL(import.meta.url);"';

/**
 * @silurus/ooxml starts its parser as a module worker, which a file:// page
 * cannot do, and has no option for it. The parser itself uses no module syntax.
 */
export const classicOfficeWorkers: Plugin = {
  name: "classic-office-workers",
  setup(build) {
    build.onLoad(
      { filter: /@silurus[\\/]ooxml[\\/].*\.js$/ },
      async ({ path }) => {
        const source = await readFile(path, "utf8");
        if (!source.includes(MODULE_WORKER_PRELUDE)) return undefined;
        return {
          contents: source
            .replace(MODULE_WORKER_PRELUDE, `'"use strict";'`)
            .replaceAll('{type:"module",name:', "{name:"),
        };
      },
    );
  },
};
