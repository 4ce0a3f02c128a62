import { fileURLToPath } from "node:url";

/** Every phone has Chinese, Japanese and Korean system fonts, which a Linux computer may lack. */
export const BROWSER_ENVIRONMENT = {
  FONTCONFIG_FILE: fileURLToPath(new URL("fonts.conf", import.meta.url)),
  ...process.env,
};
