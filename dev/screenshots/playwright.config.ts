import { defineConfig } from "@playwright/test";
import testConfig from "../../playwright.config";

const { use } = testConfig.projects.find(({ name }) => name === "flows");

export default defineConfig({
  ...testConfig,
  reporter: "list",
  outputDir: "output/failures",
  timeout: 600_000,
  testMatch: "*.scenes.ts",
  use,
  projects: [
    { name: "en", testDir: "scenes" },
    { name: "es", testDir: "scenes", use: { locale: "es-ES" } },
    { name: "readme", testDir: "readme", use: { deviceScaleFactor: 2 } },
  ],
});
