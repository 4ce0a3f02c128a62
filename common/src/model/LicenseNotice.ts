export const LICENSES_ASSET = "licenses.json";

/** One shipped package, as the About screen lists it. */
export interface LicenseNotice {
  name: string;
  version: string;
  /** An SPDX expression. */
  license: string;
  /** The package's licence and notice files. Empty if it publishes none. */
  text: string;
}
