/** One licence text, and the libraries that use it. Metro writes these with `metro/licenceNotices.js`. */
export interface LicenceNotice {
  licence: string;
  holders: { libraries: string[]; copyright: string }[];
  terms: string;
}
