export const LICENSES_ASSET = "licenses.json";

/** One shipped package or embedded component, as the About screen lists it. */
export interface LicenseNotice {
  name: string;
  /** Null for a component that is embedded in a package. */
  version: string | null;
  /** An SPDX expression. */
  license: string;
  /** The package's licence and notice files, or else the licence's standard text. */
  text: string;
}
