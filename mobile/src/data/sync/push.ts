import type { Batch, BatchAnswer, BatchWrite, Change, ErrorBody } from '@symptom-diary/core/api';
import type { Diary } from '../diary/diary';
import { addressOf, type Write } from '../diary/write';
import { applyChanges, dropOrphanedLog } from './applyChanges';
import type { SyncContext } from './context';

// A character takes three bytes at most, so this fits in a request.
const MOST_BATCH_CHARACTERS = 300_000;

function toBatchWrite({ collection, id, fields, createdAt, updatedAt, changedAt, base }: Write): BatchWrite {
  return { collection, id, fields, createdAt, updatedAt, changedAt, base: base?.onServer ?? null };
}

/** As many of the first writes as fit, and always one. */
function firstBatch(writes: Write[], most: number): Write[] {
  let characters = 0;
  return writes.slice(0, most).filter((write, at) => {
    characters += JSON.stringify(toBatchWrite(write)).length;
    return at === 0 || characters <= MOST_BATCH_CHARACTERS;
  });
}

/** Does nothing if the user has replaced that write meanwhile. */
function amend({ outbox }: Diary, write: Write, change: Partial<Write>): Write {
  return outbox.find(write.collection, write.id) === write
    ? outbox.set(write, { ...write, ...change })
    : write;
}

export interface PushOutcome {
  /** Writes that would only get the same answer if they were sent again now. */
  postponed: Write[];
  /** The server knows something that this device should fetch. */
  isBehind: boolean;
}

/** Sends one batch from the front of `queue`. Rejects, leaving the writes as they are, if it gets no answer. */
export async function push(context: SyncContext, queue: Write[]): Promise<PushOutcome> {
  const { diary } = context;
  const { sent, results } = await context.batchSize.use(async (size) => {
    const sent = firstBatch(queue, size);
    const body: Batch = { writes: sent.map(toBatchWrite), deviceTime: context.now().getTime() };
    return { sent, ...(await context.call<BatchAnswer>({ method: 'POST', path: '/changes', body })) };
  });

  const outcome: PushOutcome = { postponed: [], isBehind: false };
  const changes: Change[] = [];
  const answered = new Map<string, Write>();

  function takeRefusal(write: Write, { code, message }: ErrorBody): void {
    if (code === 'clock_ahead') {
      outcome.postponed.push(write.isEarly ? write : amend(diary, write, { isEarly: true }));
    } else if (code === 'plan_deleted') {
      const { collection, id, updatedAt } = write;
      outcome.isBehind = true;
      changes.push({ collection, id, updatedAt, deleted: true, version: 0 } as Change);
      if (collection === 'doses') dropOrphanedLog(diary, write);
    } else {
      amend(diary, write, { refusal: message, isEarly: undefined });
    }
  }

  for (const [at, write] of sent.entries()) {
    const result = results[at]!;
    if (result.outcome === 'refused') takeRefusal(write, result.error);
    else if (result.standing) changes.push(result.standing);
    else if (write.base) amend(diary, write, { base: undefined });
    if (result.outcome === 'stored') answered.set(addressOf(write), write);
    if (result.outcome === 'stale') outcome.isBehind = true;
  }
  await applyChanges(diary, changes, answered);
  outcome.postponed.push(...sent.filter((write) => diary.outbox.find(write.collection, write.id) === write));
  return outcome;
}
