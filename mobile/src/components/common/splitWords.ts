import type { TextProps } from 'react-native';
import { WORD } from './words';

const WORD_END = new RegExp(`${WORD}$`);
const WORD_START = new RegExp(`^${WORD}`);

/** Props that make a text report each layout that breaks a word, with the share of that word that fits a line. */
export function watchSplitWords(onSplit: (fittingShare: number) => void): TextProps {
  return {
    onTextLayout({ nativeEvent: { lines } }) {
      const shares = lines.map(({ text }, index) => {
        const head = WORD_END.exec(text)?.[0];
        const tail = WORD_START.exec(lines[index + 1]?.text ?? '')?.[0];
        return head && tail ? head.length / (head.length + tail.length) : 1;
      });
      const least = Math.min(...shares);
      if (least < 1) onSplit(least);
    },
  };
}
