import { build, type OutputFile } from "esbuild";
import { classicOfficeWorkers } from "./classicOfficeWorkers";

/** Bundles each matching file as a classic script: WebKit loads no module script from file://. */
export async function bundleScripts(
  entryGlob: string,
  globalName?: string,
): Promise<OutputFile[]> {
  const { outputFiles } = await build({
    entryPoints: [entryGlob],
    outdir: ".",
    globalName,
    bundle: true,
    minify: true,
    write: false,
    format: "iife",
    platform: "browser",
    target: ["safari16.4", "chrome110"],
    // Emscripten reads import.meta.url at load, even when given its binary.
    define: { "import.meta.url": '"file:///engine.html"' },
    // Emscripten requires these only when it runs in Node.
    external: ["crypto", "fs", "path"],
    plugins: [classicOfficeWorkers],
    logLevel: "error",
  });
  return outputFiles;
}

export async function bundleScript(
  entryPath: string,
  globalName?: string,
): Promise<string> {
  const bundles = await bundleScripts(entryPath, globalName);
  return bundles.map((bundle) => bundle.text).join("");
}
