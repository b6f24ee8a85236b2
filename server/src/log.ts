export type Log = (line: string) => void;

interface Failure {
  name?: string;
  message?: string;
  code?: unknown;
  stack?: string;
  cause?: unknown;
}

const MOST_CAUSES = 5;
const FRAME = /^ {4}at .*:\d+:\d+\)?$/gm;
/** Node's and Fastify's codes for a call made wrongly. Others name trouble with a disk, a network or a database. */
const BUG_CODE = /^(ERR|FST)_/;

/** A failure whose message is written for the operator, and holds nothing of a user's. */
export class ExplainedFailure extends Error {}

function withCauses(error: unknown): Failure[] {
  const chain: Failure[] = [];
  for (let link = error; chain.length < MOST_CAUSES;) {
    const failure: Failure = typeof link === 'object' && link ? link : { name: typeof link };
    chain.push(failure);
    if (!failure.cause) break;
    link = failure.cause;
  }
  return chain;
}

/** A stack opens with the message, whose lines could pass for frames. */
function framesOf({ stack = '', message = '' }: Failure): string[] {
  return stack.replace(message, '').match(FRAME) ?? [];
}

/** Of any other error, logs only its kind and where it arose: its message may quote an address or a note. */
export function logFailure(log: Log, task: string, error: unknown): void {
  if (error instanceof ExplainedFailure) return log(`${task} failed: ${error.message}`);
  const chain = withCauses(error);
  const kinds = chain.map(({ name, code }) => [name, code].filter(Boolean).join(' ')).join(', from ');
  const root = chain.at(-1) as Failure;
  const isSelfEvident = root.code && !BUG_CODE.test(String(root.code));
  log([`${task} failed: ${kinds}`, ...(isSelfEvident ? [] : framesOf(root))].join('\n'));
}
