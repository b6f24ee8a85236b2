/** Whether the app was opened from the Home Screen, the Dock or the desktop. */
export function isInstalled(): boolean {
  return window.matchMedia('(display-mode: standalone)').matches;
}

/**
 * Safari, and every browser on iOS. They clear a site that goes unused for a week, unless it is installed, and give the
 * installed app a storage of its own. No feature tells of either.
 */
export function isWebKit(): boolean {
  return navigator.vendor.startsWith('Apple');
}

export function howToInstall(): { title: string; steps: string } {
  const hasTouch = navigator.maxTouchPoints > 0;
  if (!isWebKit())
    return {
      title: hasTouch ? 'Add to Home Screen' : 'Install the diary',
      steps: 'Open the browser’s menu, and choose “Install” or “Add to Home screen” if it has either.',
    };
  return hasTouch
    ? { title: 'Add to Home Screen', steps: 'Tap the browser’s Share button, then “Add to Home Screen”.' }
    : { title: 'Add to Dock', steps: 'In Safari’s File menu, choose “Add to Dock”.' };
}
