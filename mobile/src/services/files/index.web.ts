import { prepareDownload, releaseDownload } from '../../web/download';
import { printDocument, releasePrintout } from '../../web/print';
import { MEDIA_TYPES, type FileService } from './types';

let fileInput: HTMLInputElement | undefined;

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

  prepareShare: async ({ name, format, text }) =>
    format === 'pdf'
      ? async () => printDocument(text)
      : prepareDownload(`${name}.${format}`, MEDIA_TYPES[format], text),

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
    releasePrintout();
  },
} satisfies FileService;
