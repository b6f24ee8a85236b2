import type { TextScaleService } from './types';

export const textScale: TextScaleService = {
  read: () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
  // No event tells of a new text size, but a box measured in rem changes with it.
  subscribe(onChange) {
    const box = document.body.appendChild(document.createElement('div'));
    box.style.cssText = 'position: absolute; top: 0; width: 1rem; visibility: hidden';
    const observer = new ResizeObserver(onChange);
    observer.observe(box);
    return () => {
      observer.disconnect();
      box.remove();
    };
  },
};
