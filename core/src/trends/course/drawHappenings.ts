import { kindMark } from '../../entries';
import type { Happening } from '../chart';
import type { Band, KeyEntry } from '../key';
import { box, fitText, tenths, type ChartPath, type Frame } from '../shapes';
import { extentOf, LEAST_SPAN, onePerPlace, ROW_HEIGHT, Rows, spanBox, type Extent } from './packing';

type Placed = Pick<Happening, 'kind' | 'label' | 'isVague'> & Extent & { y?: number };

const RADIUS = 4;
const CROWDED_RADIUS = 2.5;
const LONGEST_LABEL = 150;
const NAMES = { bleeds: 'Bleed', events: 'Event' };

const vaguePath = (d: string): ChartPath => ({ d, ink: 'events', strokeWidth: 1.2 });

/** A mark stands on the first day, and a bar runs on to the last. */
function withExtent(happening: Happening, frame: Frame): Placed {
  const { kind, label, isVague } = happening;
  if (isVague) return { kind, label, isVague, ...extentOf(happening, frame, LEAST_SPAN) };
  const day = extentOf({ from: happening.from, to: happening.from }, frame, 0);
  const x = (day.left + day.right) / 2;
  const end = happening.to > happening.from ? extentOf(happening, frame, 0).right : x;
  return { kind, label, left: x - RADIUS, right: Math.max(end, x + RADIUS) };
}

/** Names them all if `mostRows` allow. Otherwise the last row holds those that go without a name. */
function inRows(
  all: Placed[],
  frame: Frame,
  top: number,
  mostRows: number,
): { rows: Rows; placed: Placed[] } {
  const attempt = (most: number): { rows: Rows; placed: Placed[] } => {
    const rows = new Rows(frame, top, most);
    return {
      rows,
      placed: all.map((each) => ({ ...each, y: rows.place(each, fitText(each.label, LONGEST_LABEL), all) })),
    };
  };
  const mayFit = all.length * RADIUS * 4 <= (frame.right - frame.left) * mostRows;
  const named = mayFit ? attempt(mostRows) : undefined;
  if (named?.placed.every(({ y }) => y !== undefined)) return named;
  // Naming only some bleeds would single them out.
  return all[0]?.kind === 'bleeds' ? { rows: new Rows(frame, top, 0), placed: all } : attempt(mostRows - 1);
}

export function drawHappenings(
  happenings: Happening[],
  kind: Happening['kind'],
  frame: Frame,
  top: number,
  mostRows: number,
): Band {
  const all = happenings.filter((each) => each.kind === kind).map((each) => withExtent(each, frame));
  const { rows, placed } = inRows(all, frame, top, mostRows);
  const unnamed = placed.filter(({ y }) => y === undefined);
  const isCrowded = unnamed.length * RADIUS * 2 > frame.right - frame.left;
  const lastRow = top + rows.height + ROW_HEIGHT / 2;

  let [exact, vague] = ['', ''];
  const shown = onePerPlace(placed, isCrowded ? RADIUS : 2, ({ left, right, y, isVague }) => [
    left,
    right,
    `${y} ${isVague}`,
  ]);
  for (const { left, right, isVague, y = lastRow } of shown) {
    const x = tenths(left + RADIUS);
    if (isVague) vague += spanBox({ left, right }, y);
    else exact += kindMark(kind, x, y, isCrowded && y === lastRow ? CROWDED_RADIUS : RADIUS);
    if (!isVague && right > x + RADIUS + 0.5) exact += box(x, y - 1, right - x, 4, 1);
  }
  const key: KeyEntry[] = [];
  if (exact)
    key.push({ text: NAMES[kind], sample: (x, y) => ({ d: kindMark(kind, x, y, RADIUS), ink: kind }) });
  if (vague) {
    const sample = (x: number, y: number): ChartPath => vaguePath(spanBox({ left: x - 6, right: x + 6 }, y));
    key.push({ text: 'Event, day not known', sample });
  }
  return {
    height: rows.height + (unnamed.length > 0 ? ROW_HEIGHT : 0),
    paths: [{ d: exact, ink: kind }, vaguePath(vague)],
    labels: rows.labels,
    key,
  };
}
