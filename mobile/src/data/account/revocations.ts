// Telling the server of this device's sign-outs, however long it takes to reach it.
import { ApiError } from '../api';
import { Backoff } from '../backoff';
import { logFailure } from '../failureLog';
import type { Lifecycle } from './lifecycle';

export class Revocations {
  private readonly retries = new Backoff();
  /** Also in memory, since a visit's registry ends with the visit. */
  private readonly owed = new Set<string>();

  constructor(private readonly lifecycle: Lifecycle) {}

  /** Never rejects: what fails is tried again. */
  async send(justEnded?: string): Promise<void> {
    const { lifecycle, owed } = this;
    if (!lifecycle.isRunning) return;
    if (justEnded) owed.add(justEnded);
    for (const token of lifecycle.registry.tokensToRevoke) owed.add(token);
    try {
      for (const token of [...owed]) await this.revoke(token);
      this.retries.reset();
    } catch (error) {
      // Being offline is expected.
      if (!(error instanceof ApiError)) logFailure('Signing out on the server', error);
      if (lifecycle.isRunning) this.retries.schedule(() => void this.send());
    }
  }

  stop(): void {
    this.retries.reset();
  }

  private async revoke(token: string): Promise<void> {
    const { lifecycle } = this;
    await lifecycle.platform.api({ method: 'POST', path: '/auth/sign-out', token }).catch((error) => {
      const hasEnded = error instanceof ApiError && error.concernsAccount;
      if (!hasEnded) throw error;
    });
    this.owed.delete(token);
    await lifecycle.serially(async () => {
      if (lifecycle.isRunning) await lifecycle.registry.forgetRevoked(token);
    });
  }
}
