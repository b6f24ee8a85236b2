import type { Page } from '@playwright/test';

/** The texts of which a part cannot be seen or scrolled to. Lines that end in an ellipsis by design are let be. */
export function findClippedText(page: Page) {
  return page.evaluate(() => {
    const SLACK = 2;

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

    const clipped: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      if (text.parentElement.checkVisibility() && isClipped(text)) clipped.push(text.textContent);
    }
    return clipped;
  });
}
