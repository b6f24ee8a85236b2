export type Log = (line: string) => void;

interface Failure {
  name?: string;
  code?: string;
  stack?: string;
  cause?: Failure;
}

/** A failure whose message is written for the operator, and holds nothing of a user's. */
export class ExplainedFailure extends Error {}

/** Of any other error, logs only its kind and where it arose: its message may quote an address or a note. */
export function logFailure(log: Log, task: string, error: unknown): void {
  if (error instanceof ExplainedFailure) return log(`${task} failed: ${error.message}`);
  const { name, code, stack = '', cause } = (error ?? {}) as Failure;
  const kind = [name, code, cause?.code].filter(Boolean).join(' ');
  const isBug = !code && !cause;
  const frames = isBug ? (stack.match(/^ {4}at .*:\d+:\d+\)?$/gm) ?? []) : [];
  log([`${task} failed: ${kind}`, ...frames].join('\n'));
}
