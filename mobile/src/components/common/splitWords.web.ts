import type { LayoutChangeEvent, TextProps } from 'react-native';
import { LONGEST_WORD, WORD } from './words';

const WORDS = new RegExp(WORD, 'g');

function leastFittingShare(element: HTMLElement): number {
  const range = document.createRange();
  const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const room = element.getBoundingClientRect().width;
  // Letters are no wider than the font is high, so most words need no measuring.
  const surelyFitting = room / parseFloat(getComputedStyle(element).fontSize);
  let least = 1;
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    for (const { 0: word, index } of (text.textContent ?? '').matchAll(WORDS)) {
      if (word.length <= surelyFitting || word.length > LONGEST_WORD) continue;
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const pieces = [...range.getClientRects()];
      if (pieces[0]?.top === pieces.at(-1)?.top) continue;
      least = Math.min(least, room / pieces.reduce((sum, { width }) => sum + width, 0));
    }
  }
  return least;
}

/** react-native-web has no `onTextLayout`, but its layout event holds the element. */
export function watchSplitWords(onSplit: (fittingShare: number) => void): TextProps {
  return {
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      const least = leastFittingShare((nativeEvent as unknown as { target: HTMLElement }).target);
      if (least < 1) onSplit(least);
    },
  };
}
