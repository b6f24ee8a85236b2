// The ways a file leaves the phone: expo-print, expo-sharing and expo-mail-composer.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from './fileSystem';

function mustExist(uri) {
  if (!new File(uri).exists) throw new Error(`No file at ${uri}`);
}

export const print = {
  /** The "PDF" holds the HTML, so that a test can read what was printed. */
  printToFileAsync: jest.fn(async ({ html }) => {
    const folder = new Directory(Paths.cache, 'Print');
    folder.create({ idempotent: true });
    const file = new File(folder, `${randomUUID()}.pdf`);
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  }),
};

export const sharing = {
  isAvailableAsync: jest.fn(async () => true),
  /** Never settles, as on iOS when the user picks a target and then cancels. */
  shareAsync: jest.fn(async (uri, _options?) => {
    mustExist(uri);
    await new Promise(() => {});
  }),
};

export const mail = {
  isAvailableAsync: jest.fn(async () => true),
  /** Android says `sent` whatever the user did. */
  composeAsync: jest.fn(async ({ attachments = [] }) => {
    if (!(await mail.isAvailableAsync())) throw new Error('Mail services are not available.');
    attachments.forEach(mustExist);
    return { status: 'sent' };
  }),
};
