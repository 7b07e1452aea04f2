export interface PackageLicense {
  readonly name: string;
  /** An SPDX expression; empty when the package declares none. */
  readonly license: string;
  /** The package's licence and notice files, or `license` when it ships none. */
  readonly text: string;
}
