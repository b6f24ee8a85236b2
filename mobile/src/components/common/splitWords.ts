import type { TextProps } from 'react-native';
import { LONGEST_WORD, WORD } from './words';

const WORD_END = new RegExp(`${WORD}$`);
const WORD_START = new RegExp(`^${WORD}`);

function fittingShare(line: string, nextLine = ''): number {
  const head = WORD_END.exec(line)?.[0];
  const tail = WORD_START.exec(nextLine)?.[0];
  // A phone may end a line after a slash even where the whole would fit the next.
  if (!head || !tail || head.endsWith('/')) return 1;
  const length = head.length + tail.length;
  return length > LONGEST_WORD ? 1 : head.length / length;
}

/** Props that make a text report each layout that breaks a word, with the share of that word that fits a line. */
export function watchSplitWords(onSplit: (fittingShare: number) => void): TextProps {
  return {
    onTextLayout({ nativeEvent: { lines } }) {
      const least = Math.min(...lines.map(({ text }, index) => fittingShare(text, lines[index + 1]?.text)));
      if (least < 1) onSplit(least);
    },
  };
}
