export type Log = (line: string) => void;

interface Failure {
  name?: string;
  code?: string;
  stack?: string;
  cause?: Failure;
}

/** Logs the kind of an error and where it arose. Never its message, which may quote an address or a note. */
export function logFailure(log: Log, task: string, error: unknown): void {
  const { name, code, stack = '', cause } = (error ?? {}) as Failure;
  const kind = [name, code, cause?.code].filter(Boolean).join(' ');
  const isBug = !code && !cause;
  const frames = isBug ? (stack.match(/^ {4}at .*:\d+:\d+\)?$/gm) ?? []) : [];
  log([`${task} failed: ${kind}`, ...frames].join('\n'));
}
