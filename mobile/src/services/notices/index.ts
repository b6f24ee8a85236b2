import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { LicenceNotice } from './types';

export async function readNotices(): Promise<LicenceNotice[]> {
  // A release needs no network for this: the file is in the app's own package.
  const { localUri, uri } = await Asset.fromModule(require('../../../generated/notices.txt')).downloadAsync();
  return JSON.parse(await new File(localUri ?? uri).text());
}
