// What a list of entries is made of.
import type { Kind } from '@symptom-diary/core/entries';
import { formatNearDay, formatPartialDate } from '@symptom-diary/core/time';
import type { DiaryItem } from '@/hooks/timeline';

/** A row that stands for several entries, which follow it while it is open. */
export interface Fold {
  kind: Kind;
  title: string;
  detail: string;
  isOpen: boolean;
  toggle: () => void;
}

export type Line = {
  key: string;
  /** The label under which it stands, or empty for none. Neighbours with the same one share a card. */
  group: string;
} & ({ fold: Fold } | { item: DiaryItem; when?: string; isInFold?: boolean });

export function entryLine(item: DiaryItem, group: string, when?: string): Line {
  return { key: `${item.collection}/${item.record.id}`, group, item, when };
}

export function dayLabel({ day, roughDate }: DiaryItem, today: string): string {
  return roughDate ? `Some time in ${formatPartialDate(roughDate)}` : formatNearDay(day, today);
}
