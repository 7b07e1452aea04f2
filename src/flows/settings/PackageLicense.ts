export interface PackageLicense {
  readonly name: string;
  /** An SPDX expression. */
  readonly license: string;
  /** The package's licence and notice files, or its home page when it ships none. */
  readonly text: string;
}
