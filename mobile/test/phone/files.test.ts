import { getLocales } from 'expo-localization';
import { files } from '@/services/files';
import { picker } from './doubles/documentPicker';
import { disk, File } from './doubles/fileSystem';
import { mail, print, sharing } from './doubles/outgoing';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ regionCode: 'GB' }]) }));

const CSV = { name: 'summary', format: 'csv', text: '\uFEFFcafé ×10⁹/L 😀' } as const;
const PDF = { name: 'summary', format: 'pdf', text: '<p>pages</p>' } as const;
const CSV_URI = 'file:///cache/exports/summary.csv';
const PDF_URI = 'file:///cache/exports/summary.pdf';

const filesOnDisk = () => [...disk].filter(([, content]) => content).map(([uri]) => uri);

beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});

test('a CSV reaches the share sheet from the cache, as UTF-8 with its byte order mark', async () => {
  void (await files.prepareShare(CSV))();
  expect(sharing.shareAsync).toHaveBeenCalledWith(CSV_URI, expect.objectContaining({ mimeType: 'text/csv' }));
  expect(disk.get(CSV_URI)).toEqual(Buffer.from(CSV.text));
});

test('a PDF is A4 with margins and gets its name, also when one of that name was made before', async () => {
  await files.prepareShare(PDF);
  await files.prepareShare({ ...PDF, text: 'newer' });
  expect(print.printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    }),
  );
  expect(filesOnDisk()).toEqual([PDF_URI]);
  expect(String(disk.get(PDF_URI))).toBe('newer');
});

test.each([
  ['US', 612],
  ['MX', 612],
  [null, 595],
])('in the region %s a PDF is %d points wide', async (regionCode, width) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ regionCode } as any]);
  await files.prepareShare(PDF);
  expect(print.printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width }));
});

test('an email has both attachments, which stay for the mail app to read', async () => {
  await (
    await files.prepareEmail('Diary summary', [PDF, CSV])
  )();
  expect(mail.composeAsync).toHaveBeenCalledWith({
    subject: 'Diary summary',
    attachments: [PDF_URI, CSV_URI],
  });
  expect(filesOnDisk().sort()).toEqual([CSV_URI, PDF_URI]);
});

test('email is not on offer without a mail app, or when asking for one fails', async () => {
  mail.isAvailableAsync.mockResolvedValueOnce(false).mockRejectedValueOnce(new Error('No activity'));
  expect([await files.canEmail(), await files.canEmail(), await files.canEmail()]).toEqual([
    false,
    false,
    true,
  ]);
});

test('erasing removes every export and any PDF that was never renamed, and can be repeated', async () => {
  await files.prepareEmail('Diary summary', [PDF, CSV]);
  await print.printToFileAsync({ html: 'left by a crash' });
  await files.erase();
  await files.erase();
  expect([...disk.keys()]).toEqual([]);
});

test('a PDF that finishes after the erasing is removed too', async () => {
  const render = print.printToFileAsync.getMockImplementation();
  print.printToFileAsync.mockImplementationOnce(async (options) => {
    await files.erase();
    return render(options);
  });
  await expect(files.prepareShare(PDF)).rejects.toThrow('removed from this device');
  expect(filesOnDisk()).toEqual([]);
});

test('a picked file is read unless it is too large, and no copy stays, while the user’s own document does', async () => {
  const own = process.env.EXPO_OS === 'ios' ? [] : ['content://documents/counts.csv'];
  const reading = jest.spyOn(File.prototype, 'bytes');
  expect(await files.pick(3)).toBeUndefined();

  picker.chosen = { name: 'counts.csv', content: Buffer.from([1, 2, 3]) };
  expect(await files.pick(2)).toEqual({ name: 'counts.csv' });
  expect(reading).not.toHaveBeenCalled();
  expect(filesOnDisk()).toEqual(own);

  expect(await files.pick(3)).toEqual({ name: 'counts.csv', bytes: new Uint8Array([1, 2, 3]) });
  expect(filesOnDisk()).toEqual(own);

  reading.mockRejectedValueOnce(new Error('Unreadable'));
  await expect(files.pick(3)).rejects.toThrow('Unreadable');
  expect(filesOnDisk()).toEqual(own);
});
