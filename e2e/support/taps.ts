import type { BrowserContext, Locator } from '@playwright/test';

/**
 * The app ignores a tap that follows another at the same point too soon to be meant. Tests click faster than anyone,
 * so each single click of the mouse is stamped a second later. Double clicks and touches keep their gaps.
 */
export function paceClicks(context: BrowserContext) {
  return context.addInitScript(() => {
    let pauseMs = 0;
    let isMouse = false;
    addEventListener('pointerdown', ({ pointerType }) => (isMouse = pointerType === 'mouse'), true);
    addEventListener('mousedown', ({ detail }) => isMouse && detail === 1 && (pauseMs += 1000), true);
    for (const type of ['mousedown', 'mouseup', 'click', 'touchstart', 'touchend'])
      addEventListener(
        type,
        (event) => Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + pauseMs }),
        true,
      );
  });
}

/**
 * Touches `target`, and resolves to a function that touches the same point again. The touches carry their own times,
 * so the gap is exact on any machine. Needs `hasTouch`, and a page on the real clock.
 */
export async function touch(target: Locator, point?: { x: number; y: number }) {
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const touchPoints = [point ?? { x: x + width / 2, y: y + height / 2 }];
  const devTools = await target.page().context().newCDPSession(target.page());
  let at = Date.now();
  async function touchAfter(gapMs: number) {
    const timestamp = (at += gapMs) / 1000;
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }
  await touchAfter(0);
  return touchAfter;
}
