import type { Collection, RecordOf } from '@symptom-diary/core/records';
import { monthsOf, place, type Placed } from './pieces';

/** The pieces of one collection that are in memory. */
export class Shelf {
  readonly byId = new Map<string, RecordOf>();
  readonly pieces = new Map<string, Map<string, RecordOf>>();
  /** Months that differ from the disk. */
  readonly unsaved = new Set<string>();
  /** Ids that the server has said are deleted, so that hearing it again starts no search. */
  readonly gone = new Set<string>();
  private readonly placedByMonth = new Map<string, Placed[]>();

  constructor(readonly collection: Collection) {}

  addPiece(month: string, records: RecordOf[]): void {
    this.placedByMonth.delete(month);
    this.pieces.set(month, new Map(records.map((record) => [record.id, record])));
    for (const record of records) this.byId.set(record.id, record);
  }

  /** Worked out once for each month, until that month changes. */
  placed(month: string): Placed[] {
    const piece = this.pieces.get(month);
    if (!piece) return [];
    if (!this.placedByMonth.has(month))
      this.placedByMonth.set(
        month,
        Array.from(piece.values(), (record) => place(this.collection, record)),
      );
    return this.placedByMonth.get(month)!;
  }

  /** The months that hold this id now and would not after `record` replaced it. */
  monthsLeft(id: string, record: RecordOf | undefined): string[] {
    const held = this.byId.get(id);
    if (!held) return [];
    const kept = record ? monthsOf(this.collection, record) : [];
    return monthsOf(this.collection, held).filter((month) => !kept.includes(month));
  }

  /** Undefined removes it. The months concerned must be in memory. Returns whether anything changed. */
  set(id: string, record: RecordOf | undefined): boolean {
    let changed = false;
    for (const month of this.monthsLeft(id, record)) {
      if (this.pieces.get(month)?.delete(id)) this.noteChange(month);
      changed = true;
    }
    if (!record) {
      this.byId.delete(id);
      this.gone.add(id);
      return changed;
    }
    for (const month of monthsOf(this.collection, record)) {
      const piece = this.pieces.get(month) ?? new Map<string, RecordOf>();
      const held = piece.get(id);
      if (held?.version === record.version && held.updatedAt === record.updatedAt) continue;
      this.pieces.set(month, piece.set(id, record));
      this.noteChange(month);
      changed = true;
    }
    if (changed) this.byId.set(id, record);
    return changed;
  }

  serialise(month: string, without?: Set<string>): string {
    return JSON.stringify(
      [...(this.pieces.get(month)?.values() ?? [])].filter(({ id }) => !without?.has(id)),
    );
  }

  private noteChange(month: string): void {
    this.unsaved.add(month);
    this.placedByMonth.delete(month);
  }
}
