// Telling the server of this device's sign-outs, however long it takes to reach it.
import { ApiError } from '../api';
import { Backoff } from '../backoff';
import { logFailure } from '../failureLog';
import type { Lifecycle } from './lifecycle';

export class Revocations {
  private readonly retries = new Backoff();

  constructor(private readonly lifecycle: Lifecycle) {}

  /** Never rejects: what fails is tried again. */
  async send(): Promise<void> {
    const { lifecycle } = this;
    if (!lifecycle.isRunning) return;
    try {
      for (const token of lifecycle.registry.tokensToRevoke) await this.revoke(token);
      this.retries.reset();
    } catch (error) {
      // Being offline is expected, and the sign-out has just cleared the problem log.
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
    await lifecycle.serially(async () => {
      if (lifecycle.isRunning) await lifecycle.registry.forgetRevoked(token);
    });
  }
}
