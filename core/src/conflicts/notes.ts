import { field } from '../records';
import type { Versions } from './compare';

/** The version that stands, with the other's note under its own. Undefined unless there are two, and they fit. */
export function withBothNotes({ collection, kept, other }: Versions): object | undefined {
  const name = collection === 'appointments' ? 'notes' : 'note';
  const [first, second] = [kept, other].map((fields = {}) => (fields as Record<string, string>)[name]);
  if (!first || !second || first === second) return undefined;
  const both = `${first}\n${second}`;
  return [...both].length <= field.NOTE_LIMIT ? { ...kept, [name]: both } : undefined;
}
