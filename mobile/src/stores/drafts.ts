import type { Draft, DraftParts } from '../data/drafts';
import { accountManager } from './accountManager';

/** The draft of one open form. It stays with the account that opened it, whoever signs in later. */
export class OpenDraft {
  private readonly drafts = accountManager.session?.drafts;
  /** What the form opened on, until that is saved, discarded or emptied. */
  restored?: Draft;
  /** Resolves once the disk has the latest change. */
  stored?: Promise<void>;
  private parts: DraftParts;
  private isUnsaved: boolean;

  constructor(private readonly subject: string) {
    this.restored = this.drafts?.find(subject);
    this.parts = { ...this.restored?.parts };
    this.isUnsaved = !!this.restored;
  }

  hold(name: string, value: unknown): void {
    const before = this.parts[name];
    this.parts = { ...this.parts, [name]: { value } };
    if (this.isUnsaved && JSON.stringify(before) !== JSON.stringify({ value })) this.store();
  }

  /** A form is stored only while it has something to lose. */
  setUnsaved(isUnsaved: boolean): void {
    if (isUnsaved === this.isUnsaved) return;
    this.isUnsaved = isUnsaved;
    if (!isUnsaved) this.restored = undefined;
    this.store();
  }

  discard(): void {
    this.setUnsaved(false);
  }

  /** The draft goes with what `action` saves. It stays if that rejects, or resolves false. */
  endWith(action: () => Promise<boolean | void>): Promise<boolean> {
    const end = async (): Promise<boolean> => {
      const isEnded = (await action()) !== false;
      if (isEnded) this.discard();
      return isEnded;
    };
    return this.drafts?.whileSaving(this.subject, end) ?? end();
  }

  private store(): void {
    this.stored = this.isUnsaved
      ? this.drafts?.keep(this.subject, this.parts)
      : this.drafts?.remove(this.subject);
  }
}
