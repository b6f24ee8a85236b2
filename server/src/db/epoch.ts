// Cursors carry the database's epoch, so that none outlives a restore from backup.
import { randomBytes } from 'node:crypto';
import { query } from './query';

export function newEpoch(): string {
  return randomBytes(6).toString('hex');
}

export const selectState = query((db) => db.selectFrom('server_state').selectAll());

export const setEpoch = query((db, { epoch }: { epoch: string }) =>
  db.updateTable('server_state').set({ epoch }),
);
