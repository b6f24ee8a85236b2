import type { Page } from '@playwright/test';

/**
 * The texts with a word that is split over two lines, or that cannot be wholly seen or scrolled to.
 * Lines that end in an ellipsis by design are let be.
 */
export function findClippedText(page: Page) {
  return page.evaluate(() => {
    const SLACK = 2;
    // Addresses, and the markup in libraries' licences, may not fit a line at any size.
    const NOT_A_WORD = /[@#=]|\.(com|org)\b|:\/\//;

    function isClipped(text: Node) {
      const range = document.createRange();
      // Spaces at the end of a wrapped line hang over the edge, so words are measured one by one.
      return [...text.textContent.matchAll(/\S+/g)].some(({ 0: word, index }) => {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const box = range.getBoundingClientRect();
        const scrolls = { x: false, y: false };
        for (let parent = text.parentElement; parent; parent = parent.parentElement) {
          const style = getComputedStyle(parent);
          if (style.webkitLineClamp !== 'none') return false;
          scrolls.x ||= /auto|scroll/.test(style.overflowX);
          scrolls.y ||= /auto|scroll/.test(style.overflowY);
          const edge = parent.getBoundingClientRect();
          const outX = box.left < edge.left - SLACK || box.right > edge.right + SLACK;
          const outY = box.top < edge.top - SLACK || box.bottom > edge.bottom + SLACK;
          if (!scrolls.x && style.overflowX === 'hidden' && outX) return true;
          if (!scrolls.y && style.overflowY === 'hidden' && outY) return true;
        }
        return false;
      });
    }

    function isSplit(text: Node) {
      const range = document.createRange();
      return [...text.textContent.matchAll(/[^ \t\r\n\-–—]+/g)].some(({ 0: word, index }) => {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        return lines.size > 1 && !NOT_A_WORD.test(word);
      });
    }

    const clipped: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      if (text.parentElement.checkVisibility() && (isClipped(text) || isSplit(text)))
        clipped.push(text.textContent);
    }
    return clipped;
  });
}

/** Text and charts are drawn again once they have measured their room, so only what stays clipped counts. */
export async function findClippedTextAt(page: Page, textSize: string) {
  let clipped: string[];
  for (let round = 0; round < 5 && clipped?.length !== 0; round++) {
    await page.evaluate(async (size) => {
      document.documentElement.style.fontSize = size;
      for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
    }, textSize);
    clipped = await findClippedText(page);
  }
  return clipped;
}
