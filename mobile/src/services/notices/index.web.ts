import type { LicenceNotice } from './types';

export async function readNotices(): Promise<LicenceNotice[]> {
  const response = await fetch(require('../../../generated/notices.txt'));
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return response.json();
}
