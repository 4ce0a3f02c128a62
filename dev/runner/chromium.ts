import { existsSync } from "node:fs";
import { chromium, type LaunchOptions } from "playwright-core";
import which from "which";
import { BROWSER_ENVIRONMENT } from "../system/browserEnvironment";
import type { EngineBrowser } from "./EngineBrowser";

const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome",
];
const MACOS_CHROME_PATH =
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome";

export function getChromiumLaunchOptions(): LaunchOptions {
  const candidates = [
    process.env.CHROMIUM_PATH,
    ...EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })),
    MACOS_CHROME_PATH,
  ];
  const executablePath = candidates.find(
    (candidate) => candidate && existsSync(candidate),
  );
  if (!executablePath)
    throw new Error("Chromium is not on PATH: install it or set CHROMIUM_PATH");
  return {
    executablePath,
    env: BROWSER_ENVIRONMENT,
    // Playwright would close the browser and leave this process waiting for it.
    handleSIGTERM: false,
    args: ["--disable-gpu", "--disable-quic"],
  };
}

export async function launchChromium(): Promise<EngineBrowser> {
  const { args = [], ...options } = getChromiumLaunchOptions();
  // The equivalent of allowFileAccessFromFileURLs, which Android's web view has.
  const browser = await chromium.launch({
    ...options,
    args: [...args, "--allow-file-access-from-files"],
  });
  const context = await browser.newContext();
  return {
    canReadFiles: true,
    async loadPage(url, onCrash) {
      await Promise.all(context.pages().map((page) => page.close()));
      const page = await context.newPage();
      page.on("crash", onCrash);
      if (process.env.ENGINE_LOG) {
        page.on("console", (message) => console.error(message.text()));
        page.on("pageerror", (error) => console.error(error));
      }
      await page.goto(url);
    },
    close: () => browser.close(),
  };
}
