import { MEDIA_TYPES, type FileService, type DeliverFiles, type OutgoingFile } from './types';

// The browser reads these after the click, with no word of when it is done, so the latest of each is kept.
let downloadUrl: string | undefined;
let printFrame: HTMLIFrameElement | undefined;
let fileInput: HTMLInputElement | undefined;

function releaseDownload(): void {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = undefined;
}

function releasePrint(): void {
  printFrame?.remove();
  printFrame = undefined;
}

function prepareDownload({ name, format, text }: OutgoingFile): DeliverFiles {
  releaseDownload();
  downloadUrl = URL.createObjectURL(new Blob([text], { type: `${MEDIA_TYPES[format]};charset=utf-8` }));
  const link = Object.assign(document.createElement('a'), {
    href: downloadUrl,
    download: `${name}.${format}`,
  });
  return async () => link.click();
}

/** expo-print would print the app's own page, so the document gets a frame of its own, where no script can run. */
async function preparePrint({ text }: OutgoingFile): Promise<DeliverFiles> {
  releasePrint();
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Summary to print',
    srcdoc: text,
    tabIndex: -1,
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  // Some browsers print a frame with `display: none` as a blank page.
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  printFrame = frame;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  return async () => frame.contentWindow?.print();
}

async function chooseFile(): Promise<File | undefined> {
  fileInput?.remove();
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  fileInput = input;
  await new Promise((closed) => {
    input.onchange = input.oncancel = closed;
    // Safari reports no choice from an input outside the page.
    document.body.append(input);
    input.click();
  });
  input.remove();
  if (fileInput === input) fileInput = undefined;
  return input.files?.[0];
}

export const files = {
  hasShareSheet: false,

  // A mailto link cannot carry attachments.
  canEmail: async () => false,

  prepareShare: async (file) => (file.format === 'pdf' ? preparePrint(file) : prepareDownload(file)),

  prepareEmail: () => Promise.reject(new Error('A browser cannot attach files to an email.')),

  async pick(mostBytes) {
    const file = await chooseFile();
    if (!file) return undefined;
    return {
      name: file.name,
      bytes: file.size > mostBytes ? undefined : new Uint8Array(await file.arrayBuffer()),
    };
  },

  async erase() {
    releaseDownload();
    releasePrint();
  },
} satisfies FileService;
