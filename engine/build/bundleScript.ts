import { build } from "esbuild";
import { classicOfficeWorkers } from "./classicOfficeWorkers";

/** Bundles a classic script: WebKit loads no module script from file://. */
export async function bundleScript(
  entryPath: string,
  globalName?: string,
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    globalName,
    bundle: true,
    minify: true,
    write: false,
    format: "iife",
    platform: "browser",
    target: ["safari16.4", "chrome100"],
    // Emscripten reads import.meta.url at load, even when given its binary.
    define: { "import.meta.url": '"file:///engine.html"' },
    // Emscripten requires these only when it runs in Node.
    external: ["crypto", "fs", "path"],
    plugins: [classicOfficeWorkers],
    logLevel: "error",
  });
  return outputFiles.map((file) => file.text).join("");
}
