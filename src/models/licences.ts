/** One shipped font or package, as `scripts/generateLicences.mts` lists it. */
export interface LicenceEntry {
  name: string;
  version: string;
  /** An SPDX expression such as `MIT`. */
  licenceId: string;
  /** Empty when the package is published without a licence file. */
  text: string;
  homepageUrl?: string;
}

export interface LicenceCatalog {
  fonts: LicenceEntry[];
  packages: LicenceEntry[];
}
