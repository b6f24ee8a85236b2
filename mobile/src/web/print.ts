// Browsers on iOS print the whole page when asked for a frame, so on paper the document takes the app's place.

// The theme sets its colours on the elements themselves, hence `!important`.
const IN_PLACE_OF_APP = `
html, body { height: auto; overflow: visible; background: #FFF !important; color-scheme: light !important; }
body > :not(#printout) { display: none !important; }
#printout { display: block; }`;

let current: AbortController | undefined;

export function releasePrintout(): void {
  current?.abort();
  current = undefined;
}

export function printDocument(html: string): void {
  releasePrintout();
  current = new AbortController();
  const { signal } = current;

  const source = new DOMParser().parseFromString(html, 'text/html');
  const style = Object.assign(document.createElement('style'), {
    media: 'print',
    textContent: (source.querySelector('style')?.textContent ?? '') + IN_PLACE_OF_APP,
  });
  const printout = Object.assign(document.createElement('div'), { id: 'printout', hidden: true });
  printout.append(...Array.from(source.body.childNodes));
  document.head.append(style);
  document.body.append(printout);

  // A saved PDF is named after the page.
  const appTitle = document.title;
  document.title = source.title;
  function restoreTitle(): void {
    if (document.title === source.title) document.title = appTitle;
  }

  signal.addEventListener('abort', () => {
    restoreTitle();
    style.remove();
    printout.remove();
  });

  // A phone reports this with its dialog still open, and draws the page again for another paper or printer.
  // So the document stays until the user is back in the app.
  function onAfterPrint(): void {
    restoreTitle();
    for (const type of ['click', 'keydown', 'popstate'])
      window.addEventListener(type, releasePrintout, { capture: true, signal });
  }
  window.addEventListener('afterprint', onAfterPrint, { signal });
  window.print();
}
