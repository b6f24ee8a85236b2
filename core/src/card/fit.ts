// Fitting facts into a box of fixed size. Nothing is cut short, since half an instruction can say its opposite.
import { heightOf, type Font } from '../summary/layout/text';
import type { CardFact, CardLine } from './types';

export const LINE_HEIGHT = 1.25;

/** In points. */
export interface Box {
  width: number;
  height: number;
  /** Largest first. */
  sizes: number[];
  /** Between facts, in ems. */
  gap: number;
  /** Whether a fact's label opens its text, rather than standing beside it. */
  runsIn?: boolean;
  /** Where to find what does not fit, such as `in the app`. */
  elsewhere: string;
}

export interface Fitted {
  facts: CardFact[];
  size: number;
}

export function fontOf(size: number, bold?: boolean): Font {
  return { size, line: size * LINE_HEIGHT, bold };
}

function heightOfFact({ label, lines }: CardFact, box: Box, size: number): number {
  return lines.reduce((height, { lead, detail }, index) => {
    const text = [box.runsIn && index === 0 && `${label}:`, lead, detail].filter(Boolean).join(' ');
    return height + heightOf(text, box.width, fontOf(size, !!lead));
  }, box.gap * size);
}

function foldLineBreaks(fact: CardFact): CardFact {
  const fold = (text?: string): string | undefined => text?.replace(/\s*[\n\r]\s*/g, ' · ');
  return {
    ...fact,
    lines: fact.lines.map(({ lead, detail }) => ({ lead: fold(lead), detail: fold(detail) })),
  };
}

/** Ever shorter ways to give a fact. Medicines keep their names for as long as they can, and a contact its number. */
function shorterForms({ topic, lines }: CardFact, { elsewhere }: Box): CardLine[] {
  const pointer = { detail: `Written ${elsewhere}` };
  if (topic === 'count' || topic === 'splenectomy') return [];
  const number = lines[0]?.numbers?.[0];
  if (number) return [{ lead: number.written, detail: `(more ${elsewhere})` }, pointer];
  if (topic !== 'medicines') return [pointer];
  const names = lines.map(({ lead }) => lead);
  return [
    ...names.map((_, leftOut) => ({
      lead: names.slice(0, names.length - leftOut).join(', '),
      detail: leftOut > 0 ? `and ${leftOut} more ${elsewhere}` : `(amounts ${elsewhere})`,
    })),
    pointer,
  ];
}

/** The type shrinks first. Then line breaks go, and then the longest fact gives way, a step at a time. */
export function fitFacts(whole: CardFact[], box: Box): Fitted {
  const smallest = Math.min(...box.sizes);
  const sizeFor = (facts: CardFact[]): number | undefined =>
    box.sizes.find(
      (size) => facts.reduce((sum, fact) => sum + heightOfFact(fact, box, size), 0) <= box.height,
    );
  const wholeSize = sizeFor(whole);
  if (wholeSize) return { facts: whole, size: wholeSize };

  const measured = (fact: CardFact): { fact: CardFact; height: number } => ({
    fact: foldLineBreaks(fact),
    height: heightOfFact(foldLineBreaks(fact), box, smallest),
  });
  const slots = whole.map((fact) => ({ ...measured(fact), shorter: shorterForms(fact, box) }));
  while (slots.reduce((sum, { height }) => sum + height, 0) > box.height) {
    const [longest] = slots.filter(({ shorter }) => shorter.length > 0).sort((a, b) => b.height - a.height);
    if (!longest) break;
    Object.assign(longest, measured({ ...longest.fact, lines: longest.shorter.splice(0, 1) }));
  }
  const facts = slots.map(({ fact }) => fact);
  return { facts, size: sizeFor(facts) ?? smallest };
}
