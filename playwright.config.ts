import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./dev/runner/chromium";

const PHONE = {
  launchOptions: getChromiumLaunchOptions(),
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-US",
  actionTimeout: 20_000,
  screenshot: "only-on-failure",
} as const;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.TEST_WORKERS ? Number(process.env.TEST_WORKERS) : "75%",
  reporter: "dot",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: "engine", testDir: "tests/engine" },
    { name: "webkit", testDir: "tests/engine" },
    { name: "flows", testDir: "tests/flows", use: PHONE },
    { name: "server", testDir: "tests/server" },
    { name: "libreoffice", testDir: "tests/libreoffice", use: PHONE },
  ],
});
