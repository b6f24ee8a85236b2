// The browser reads this after the click, with no word of when it is done, so the latest is kept.
let downloadUrl: string | undefined;

export function releaseDownload(): void {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = undefined;
}

/** Returns what starts the download. */
export function prepareDownload(fileName: string, mediaType: string, text: string): () => Promise<void> {
  releaseDownload();
  downloadUrl = URL.createObjectURL(new Blob([text], { type: `${mediaType};charset=utf-8` }));
  const link = Object.assign(document.createElement('a'), { href: downloadUrl, download: fileName });
  return async () => link.click();
}
