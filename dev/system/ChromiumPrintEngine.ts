import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from "playwright-core";
import { getChromiumLaunchOptions } from "../runner/chromium";

const LOOPBACK_ONLY =
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1";

function launchBrowser(): Promise<Browser> {
  const { args = [], ...options } = getChromiumLaunchOptions();
  return chromium.launch({ ...options, args: [...args, LOOPBACK_ONLY] });
}

/**
 * Stands in for the phone's print engine. By default it runs scripts and makes
 * requests as iOS does (to loopback only), so tests can check the sanitizer.
 */
export class ChromiumPrintEngine {
  private browser: Promise<Browser> | undefined;
  private readonly idlePages: Page[] = [];

  constructor(private readonly pageOptions: BrowserContextOptions = {}) {}

  /** Takes the page size and margins from the `@page` rule, as Android does. */
  async printHtml(html: string): Promise<Buffer> {
    this.browser ??= launchBrowser();
    const page =
      this.idlePages.pop() ??
      (await (await this.browser).newPage(this.pageOptions));
    await page.setContent(html, { timeout: 0 });
    const pdf = await page.pdf({ preferCSSPageSize: true });
    this.idlePages.push(page);
    return pdf;
  }

  async close(): Promise<void> {
    await (await this.browser)?.close();
  }
}
