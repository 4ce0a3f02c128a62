import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "./assetPaths";

const SOURCE_DIRECTORIES = ["common/src", "engine/build", "engine/src"];

function listFiles(directory: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Returns a hash of everything that the engine's assets are built from. */
export function getSourceFingerprint(): string {
  const hash = createHash("sha256");
  for (const filePath of [
    path.join(ROOT_DIRECTORY, "package-lock.json"),
    ...SOURCE_DIRECTORIES.flatMap(listFiles),
  ]) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest("hex");
}
