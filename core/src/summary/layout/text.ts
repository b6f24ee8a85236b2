// A phone prints with scripts off, so text is measured here, from Helvetica's widths. Sizes are in points.

export interface Font {
  size: number;
  line: number;
  bold?: boolean;
}

/** Roboto and Arial stay within this of the widths below. */
const SLACK = 1.06;
const BOLD = 1.09;

const WIDTHS: [characters: string, ems: number][] = [
  ["ijl'’|", 0.23],
  [' \u00A0ftI.,:;!/·', 0.28],
  ['r()-“”', 0.34],
  ['cksvxyzJ', 0.5],
  ['abdeghnopquL0123456789?µ', 0.56],
  ['mMW@%…', 1],
];
const EMS = new Map(WIDTHS.flatMap(([characters, ems]) => [...characters].map((one) => [one, ems])));

function emsOf(character: string): number {
  // Latin, Greek and Cyrillic come first. An emoji is the widest of the rest.
  return EMS.get(character) ?? (character < '\u0530' ? 0.75 : 1.25);
}

export function widthOf(text: string, { size, bold }: Font): number {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * size * SLACK * (bold ? BOLD : 1);
}

/** As a browser does it: between words, and inside one only if it is longer than a line. */
function wrap(text: string, width: number, font: Font): string[] {
  const lines: string[] = [];
  let [line, used] = ['', 0];
  const endLine = (): void => {
    lines.push(line);
    [line, used] = ['', 0];
  };
  for (const word of text.match(/\n|[^ \n]+ *| +/g) ?? []) {
    const isTooLong = widthOf(word.trimEnd(), font) > width;
    if (isTooLong && line) endLine();
    for (const piece of isTooLong ? [...word] : [word]) {
      if (line && used + widthOf(piece.trimEnd(), font) > width) endLine();
      line += piece;
      used += widthOf(piece, font);
    }
    if (word === '\n') endLine();
  }
  return line ? [...lines, line] : lines;
}

export function heightOf(text: string | undefined, width: number, font: Font): number {
  return text ? wrap(text, width, font).length * font.line : 0;
}

/** The text if it fits, or else its first words and an ellipsis. */
export function clip(text: string, width: number, font: Font, mostLines: number): string {
  const lines = wrap(text, width, font);
  if (lines.length <= mostLines) return text;
  const last = lines[mostLines - 1]?.trimEnd() ?? '';
  const hasRoom = widthOf(`${last}…`, font) <= width;
  const kept = hasRoom ? last : last.replace(/ *[^ ]*$/, '');
  // Text with no spaces, such as Chinese, has no word to drop.
  const isOneWord = !text.includes(' ');
  const ending = isOneWord && !hasRoom ? [...last].slice(0, -5).join('') : kept;
  return `${lines.slice(0, mostLines - 1).join('')}${ending}…`;
}
