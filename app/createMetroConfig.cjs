const { execFileSync } = require("node:child_process");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

module.exports = function createMetroConfig(projectDirectory) {
  // Every bundler run loads this file, so no build can ship without the engine or with a stale one.
  // An Xcode build phase knows the path of Node, but may not have npm on its PATH.
  execFileSync(
    process.execPath,
    ["--import=tsx", "engine/build/buildEngine.ts"],
    {
      cwd: path.join(__dirname, ".."),
      stdio: "inherit",
    },
  );

  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push("bin");
  return config;
};
