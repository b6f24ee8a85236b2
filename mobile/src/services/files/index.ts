import { PAPERS } from '@symptom-diary/core/summary';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { logFailure } from '../../data/failureLog';
import { localPaper } from './paper';
import { MEDIA_TYPES, type FileService, type OutgoingFile } from './types';

// Both are in the cache, which is never backed up. `Print` is where expo-print puts what it renders.
const EXPORTS_FOLDER = 'exports';
const PRINT_FOLDER = 'Print';

const APPLE_TYPES = { csv: 'public.comma-separated-values-text', json: 'public.json', pdf: 'com.adobe.pdf' };

let erasures = 0;

function emptyPlaceFor({ name, format }: OutgoingFile): File {
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER);
  folder.create({ idempotent: true });
  const place = new File(folder, `${name}.${format}`);
  if (place.exists) place.delete();
  return place;
}

async function renderPdf(html: string): Promise<File> {
  const { width, height, margin } = PAPERS[localPaper()];
  const erasuresBefore = erasures;
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // iOS reads these margins and Android the page's own. Android would also follow the phone's text size.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: 100,
  });
  const rendered = new File(uri);
  if (erasures === erasuresBefore) return rendered;
  if (rendered.exists) rendered.delete();
  throw new Error('The diary was removed from this device while the PDF was being made.');
}

/** The file stays until the next start, because a mail app may read it long after the sheet has closed. */
async function write(file: OutgoingFile): Promise<string> {
  const rendered = file.format === 'pdf' ? await renderPdf(file.text) : undefined;
  const place = emptyPlaceFor(file);
  if (rendered) rendered.move(place);
  // As bytes, so that no native string conversion can drop the CSV's byte order mark.
  else place.write(new TextEncoder().encode(file.text));
  return place.uri;
}

export const files = {
  hasShareSheet: true as boolean,

  canEmail: () =>
    isAvailableAsync().catch((error) => {
      logFailure('Looking for a mail app', error);
      return false;
    }),

  async prepareShare(file) {
    const uri = await write(file);
    return () => shareAsync(uri, { mimeType: MEDIA_TYPES[file.format], UTI: APPLE_TYPES[file.format] });
  },

  async prepareEmail(subject, outgoing) {
    const attachments = await Promise.all(outgoing.map(write));
    return async () => {
      await composeAsync({ subject, attachments });
    };
  },

  async pick(mostBytes) {
    const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    if (!picked) return undefined;
    const file = new File(picked.uri);
    try {
      const isTooLarge = (picked.size ?? file.size) > mostBytes;
      return { name: picked.name, bytes: isTooLarge ? undefined : await file.bytes() };
    } finally {
      // iOS always hands over a copy. Android hands over the user's own document, which must stay.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    }
  },

  async erase() {
    erasures += 1;
    for (const name of [EXPORTS_FOLDER, PRINT_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
} satisfies FileService;
