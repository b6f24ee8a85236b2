export interface ButtonOptions {
  clientId: string;
  width: number;
  onIdToken: (idToken: string) => void;
}

type Offer =
  | { kind: 'none' }
  /** Our button opens the system's account picker. Resolves to undefined if that is dismissed. */
  | { kind: 'picker'; pickAccount(webClientId: string): Promise<string | undefined> }
  /** Google draws a button of its own. */
  | { kind: 'button'; drawButton(parent: HTMLElement, options: ButtonOptions): Promise<void> };

export type GoogleService = Offer & { erase(): Promise<void> };
