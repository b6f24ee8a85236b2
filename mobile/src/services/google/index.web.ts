import type { GoogleService } from './types';

const SCRIPT_URL = 'https://accounts.google.com/gsi/client';

/** The part of Google Identity Services that we call. */
interface Identity {
  initialize(options: { client_id: string; callback: (answer: { credential: string }) => void }): void;
  renderButton(parent: HTMLElement, options: { size: 'large'; text: 'continue_with'; width: number }): void;
}

const loaded = (): Identity | undefined =>
  (window as { google?: { accounts: { id: Identity } } }).google?.accounts.id;

function loadScript(): Promise<unknown> {
  return new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: SCRIPT_URL, onload, onerror }),
    );
  });
}

export const google = {
  kind: 'button',

  async drawButton(parent, { clientId, width, onIdToken }) {
    if (!loaded()) await loadScript();
    const identity = loaded();
    if (!identity) throw new Error('Google’s script did not load.');
    identity.initialize({ client_id: clientId, callback: ({ credential }) => onIdToken(credential) });
    identity.renderButton(parent, { size: 'large', text: 'continue_with', width });
  },

  async erase() {
    // Google's script may leave this cookie on our origin.
    document.cookie = 'g_state=; path=/; max-age=0';
  },
} satisfies GoogleService;
