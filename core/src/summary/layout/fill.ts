import type { Room } from './frame';
import { BAND_GAP, GUTTER } from './metrics';
import { SPARE, type Part, type Sized, type SummaryBlock } from './part';

/** One part across the page, or two side by side. */
export interface Band {
  parts: (Part | undefined)[];
  /** The left one's share of the width. */
  split?: number;
}

export type PlacedBlock = SummaryBlock & { width: number };

export interface FilledPage {
  bands: PlacedBlock[][];
  /** Before spare room was handed out. */
  neededHeight: number;
  /** What found no room. */
  rest: Part[];
}

interface Slot {
  part: Part;
  width: number;
  steps: number[];
  sized: Sized;
}

function slotsOf({ parts, split = 0.5 }: Band, pageWidth: number): Slot[] {
  const present = parts.filter((part) => part !== undefined);
  return present.map((part, index) => {
    const width = present.length > 1 ? (pageWidth - GUTTER) * (index === 0 ? split : 1 - split) : pageWidth;
    const steps = part.ranks.map(() => 0);
    return { part, width, steps, sized: part.at(width, steps) };
  });
}

function heightOfBands(bands: Slot[][]): number {
  return bands
    .map((slots) => Math.max(0, ...slots.map(({ sized }) => sized.height)))
    .reduce((total, height) => total + (height > 0 ? height + BAND_GAP : 0), 0);
}

/**
 * Starts every part at its smallest, then grows them in order of rank for as long as the page holds them.
 * `whereRestIs` ends the note on a block that shows only a part.
 */
export function fillPage(wanted: Band[], room: Room, whereRestIs: string): FilledPage {
  const bands = wanted.map((band) => slotsOf(band, room.width));
  const claims = bands
    .flat()
    .flatMap((slot) =>
      slot.part.ranks.flatMap((ranks, way) => ranks.map((rank, step) => ({ slot, way, step, rank }))),
    );
  let neededHeight = heightOfBands(bands);
  for (const { slot, way, step, rank } of claims.sort((a, b) => a.rank - b.rank)) {
    const { steps, sized } = slot;
    // An earlier step this way did not fit.
    if (steps[way] !== step) continue;
    slot.steps = steps.map((taken, index) => (index === way ? taken + 1 : taken));
    slot.sized = slot.part.at(slot.width, slot.steps);
    const height = heightOfBands(bands);
    if (height > room.height) Object.assign(slot, { steps, sized });
    else if (rank < SPARE) neededHeight = height;
  }
  const place = ({ sized: { block }, width }: Slot): PlacedBlock[] =>
    block ? [{ ...block, width, aside: block.aside && `${block.aside}, ${whereRestIs}` }] : [];
  return {
    bands: bands.map((slots) => slots.flatMap(place)).filter((blocks) => blocks.length > 0),
    neededHeight,
    rest: bands.flat().flatMap(({ sized }) => sized.rest?.() ?? []),
  };
}
