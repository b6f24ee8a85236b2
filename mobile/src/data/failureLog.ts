// What went wrong on this device. An error's message can quote a note or an address, so none is ever kept.
import type { KeyValueStore } from '../services/storage/types';
import { createSerialQueue } from './serialQueue';
import { parseStored } from './storedJson';

export interface Failure {
  task: string;
  /** The kind and code of the error, and then of each of its causes. */
  kinds: string[];
  /** `line:column` in the app's code, innermost first. */
  positions: string[];
  count: number;
  firstAt: string;
  lastAt: string;
}

export const MOST_FAILURES = 50;
const MOST_CAUSES = 3;
const MOST_POSITIONS = 6;
const KEY = 'failures';

const serially = createSerialQueue();
const listeners = new Set<() => void>();
let store: KeyValueStore | undefined;
let stored: Failure[] = [];
let storing: Failure[] = [];
let unstored: Failure[] = [];
let all: Failure[] = [];

function kindOf(error: unknown): string {
  const { name, code, status } = Object(error) as Record<string, unknown>;
  const words = [name ?? typeof error, code, status].filter(Boolean).map(String);
  return words.filter((word) => /^([a-z]\w{0,39}|\d{1,3})$/i.test(word)).join(' ') || 'unknown';
}

function withCauses(error: unknown, left = MOST_CAUSES): unknown[] {
  const { cause } = Object(error) as Error;
  return cause && left > 0 ? [error, ...withCauses(cause, left - 1)] : [error];
}

function positionsOf(error: unknown): string[] {
  const { stack, message } = Object(error) as Error;
  // A stack begins with the message, and each of its frames holds the server's address.
  const frames = String(stack).replace(message, '');
  return (frames.match(/\d+:\d+(?=\)?$)/gm) ?? []).slice(0, MOST_POSITIONS);
}

/** Takes and gives the newest first. */
function fold(failures: Failure[]): Failure[] {
  const folded = new Map<string, Failure>();
  for (const failure of failures) {
    const { task, kinds, positions, count, firstAt } = failure;
    const key = [task, kinds, positions[0]].join();
    const later = folded.get(key);
    folded.set(key, later ? { ...later, count: later.count + count, firstAt } : failure);
  }
  return [...folded.values()].slice(0, MOST_FAILURES);
}

function publish(): void {
  all = fold([...unstored, ...storing, ...stored]);
  for (const listener of listeners) listener();
}

function isWhole(failures: Failure[]): boolean {
  return failures.every(
    ({ kinds, positions, lastAt }) => Array.isArray(kinds) && Array.isArray(positions) && Date.parse(lastAt),
  );
}

async function save(): Promise<void> {
  const disk = store;
  if (!disk) return;
  [storing, unstored] = [unstored, []];
  try {
    stored = parseStored((await disk.read([KEY]))[0], isWhole) ?? [];
    const next = fold([...storing, ...stored]);
    if (storing.length > 0) await disk.write([[KEY, JSON.stringify(next)]]);
    stored = next;
  } catch {
    // The disk may be what failed. They show from memory, and are stored with the next failure.
    unstored = fold([...unstored, ...storing]);
  }
  storing = [];
  publish();
}

/** `task` is fixed words from the source, never anything that the user typed. */
export function logFailure(task: string, error: unknown): void {
  const errors = withCauses(error);
  const positions =
    errors
      .map(positionsOf)
      .filter((found) => found.length > 0)
      .pop() ?? [];
  const at = new Date().toISOString();
  const failure = { task, kinds: errors.map(kindOf), positions, count: 1, firstAt: at, lastAt: at };
  unstored = fold([failure, ...unstored]);
  publish();
  void failuresStored();
}

export function failuresStored(): Promise<void> {
  return serially(async () => {
    if (unstored.length > 0) await save();
  });
}

/** With no store, failures are kept in memory until there is one. */
export function keepFailuresIn(next: KeyValueStore | undefined): Promise<void> {
  store = next;
  return serially(save);
}

/** Also lets go of the store, so that work which fails after a wipe cannot write there. */
export function eraseFailures(disk: KeyValueStore): Promise<void> {
  store = undefined;
  return serially(async () => {
    [stored, unstored] = [[], []];
    publish();
    await disk.remove([KEY]);
  });
}

/** Newest first. */
export function loggedFailures(): Failure[] {
  return all;
}

export function onFailuresChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
