// Fitting facts into a box of fixed size. Nothing is cut short, since half an instruction can say its opposite.
import { heightOf, type Font } from '../summary/layout/text';
import type { CardFact, CardLine, CardTopic } from './types';

export const LINE_HEIGHT = 1.25;

/** These may be that many times as long as another fact before they give way to it. */
const WORTH: Partial<Record<CardTopic, number>> = { allergies: 4, instructions: 4, medicines: 2 };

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

export function runInLabel({ label, lines }: CardFact): string {
  return `${label}:${lines.length > 1 ? '\n' : ' '}`;
}

function heightOfFact(fact: CardFact, box: Box, size: number): number {
  return fact.lines.reduce((height, { lead, detail }, index) => {
    const text =
      (box.runsIn && index === 0 ? runInLabel(fact) : '') + [lead, detail].filter(Boolean).join(' ');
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
  const excess = ({ fact, height }: (typeof slots)[number]): number => height / (WORTH[fact.topic] ?? 1);
  while (slots.reduce((sum, { height }) => sum + height, 0) > box.height) {
    const [longest] = slots.filter(({ shorter }) => shorter.length > 0).sort((a, b) => excess(b) - excess(a));
    if (!longest) break;
    Object.assign(longest, measured({ ...longest.fact, lines: longest.shorter.splice(0, 1) }));
  }
  const facts = slots.map(({ fact }) => fact);
  return { facts, size: sizeFor(facts) ?? smallest };
}
