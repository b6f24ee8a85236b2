// iOS hands over a copy in the app's temporary folder. Android hands over the user's own document, perhaps without its
// size. Both make a further copy in the cache unless told not to.
import { disk } from './fileSystem';

/** What the user chooses next. Without it, they cancel. */
export const picker: { chosen?: { name: string; content: Buffer } } = {};

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (!picker.chosen) return { canceled: true, assets: null };
  const { name, content } = picker.chosen;
  const isIos = process.env.EXPO_OS === 'ios';
  const handed = isIos ? `file:///tmp/Inbox/${name}` : `content://documents/${name}`;
  const uri = copyToCacheDirectory ? `file:///cache/DocumentPicker/${name}` : handed;
  disk.set(handed, content).set(uri, content);
  return { canceled: false, assets: [{ uri, name, size: isIos ? content.length : null }] };
}
