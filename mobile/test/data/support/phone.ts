import { ALL_DAYS } from '@symptom-diary/core/time';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { AccountManager } from '@/data/account/accountManager';
import { createApi } from '@/data/api';
import { syncStatusOf } from '@/data/sync/status';
import { Disk } from './disk';

const http = axios.getAdapter('http');

/** The app's whole data layer on a disk, a clock and a line to the real server that a test controls. */
export class Phone {
  disk = new Disk();
  accountManager;
  isOffline = false;
  losesAnswers = false;
  /** Stands between the app and the server: `(request, send) => response`. */
  intercept;
  clockAheadMs = 0;
  requests = [];
  /** What device services hold outside the store. */
  traces = new Set();
  states = [];

  constructor(public server) {}

  get diary() {
    return this.accountManager.session.diary;
  }

  get state() {
    return this.accountManager.state;
  }

  /** Undefined unless signed out. */
  get reasons() {
    return this.state.signOutReasons?.map(({ is }) => is);
  }

  get status() {
    return syncStatusOf(this.diary, this.accountManager.session.sync.activity);
  }

  /** Everything of the user's that is left on the phone. */
  get leftovers() {
    return [...this.disk.values.keys(), ...(this.disk.secret ? ['secret'] : []), ...this.traces];
  }

  async launch() {
    const { store, secrets, change, alive } = this.disk.mount();
    await this.accountManager?.standDown();
    const adapter = async (request) => {
      await alive();
      if (this.isOffline) throw new Error('Network Error');
      this.requests.push(`${request.method.toUpperCase()} ${request.url}`);
      const send = () => http({ ...request, baseURL: this.server.url });
      const response = await (this.intercept ? this.intercept(request, send) : send());
      if (this.losesAnswers) throw new Error('Network Error');
      return response;
    };
    const platform = {
      store,
      secrets,
      api: createApi(this.server.url, adapter),
      now: () => new Date(Date.now() + this.clockAheadMs),
      afterDrawing: (work) => work(),
      cancelReminders: () => change(() => this.traces.delete('reminder')),
      eraseServices: () => change(() => this.traces.clear()),
    };
    const accountManager = new AccountManager(platform, () => this.states.push(accountManager.state));
    this.accountManager = accountManager;
    await accountManager.start();
    return this;
  }

  async signIn(email) {
    await this.accountManager.signIn(await this.server.signIn(email));
    await this.sync();
    return this;
  }

  /** Twice, because the first may only join a try that began before the test changed the line. */
  async sync() {
    await this.accountManager.contactServer();
    await this.accountManager.contactServer();
  }

  save(collection, fields, id = randomUUID()) {
    return this.diary.save(collection, fields, id);
  }

  list(collection, range = ALL_DAYS) {
    return this.diary.read(collection, (view) => view.within(collection, range));
  }
}

/** An answer made up in the server's place. */
export function answer(status, data, headers = {}) {
  return { status, data, headers, config: {} };
}

export async function until(isMet) {
  for (let tries = 0; !(await isMet()); tries++) {
    if (tries > 3000) throw new Error(`Still not met: ${isMet}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}
