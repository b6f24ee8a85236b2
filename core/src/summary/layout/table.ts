import { countOf } from '../../time';
import { columnWidths, fontOf, sum, type StyledTable } from './columns';
import { CELL_GAP, FONTS, ROW_PADDING, TITLE_HEIGHT } from './metrics';
import { LATER, type Part } from './part';
import { clip, heightOf, type Font } from './text';

export interface TableSpec extends StyledTable {
  /** With none, the rows stand directly under the page's header. */
  title: string;
  /** Of the rows that go on to the next page. */
  laterTitle?: string;
  caption?: string;
  /** What one row is: `bleed`. */
  noun: string;
  nouns?: string;
  leastRows?: number;
  /** How many rows it gains for each one that other tables gain. */
  pace?: number;
  /** The first cell of each row that has no room is still named, under the table. */
  namesTheRest?: boolean;
  isListed?: boolean;
}

interface FittedRow {
  cells: string[];
  height: number;
  isCut: boolean;
}

/** No page holds more. */
const MOST_ROWS = 55;
/** Dates, amounts and medicines' names are shorter, and so are never cut. */
const LONGEST_UNCUT = 32;
/** How many rows other tables gain before a row gets its second line, and before it gets all its text. */
const [SECOND_LINE_DELAY, WHOLE_TEXT_DELAY] = [2, 10];
const LONGEST_LIST_OF_NAMES = 200;

function fitRow(
  row: string[],
  widths: number[],
  fontIn: (column: number) => Font,
  leastLines: number,
): FittedRow {
  const roomIn = (column: number): number => (widths[column] ?? 0) - CELL_GAP;
  const heightOfCells = (cells: string[]): number =>
    Math.max(...cells.map((text, column) => heightOf(text, roomIn(column), fontIn(column))));
  const uncutLines =
    heightOfCells(row.map((text) => (text.length > LONGEST_UNCUT ? '' : text))) / fontIn(0).line;
  const cells = row.map((text, column) =>
    clip(text, roomIn(column), fontIn(column), Math.max(leastLines, uncutLines)),
  );
  return {
    cells,
    height: ROW_PADDING + heightOfCells(cells),
    isCut: cells.some((text, column) => text !== row[column]),
  };
}

/** `Danazol, Dapsone and 3 more`, in at most about so many characters. */
export function listNames(names: string[], longest: number): string {
  const named: string[] = [];
  for (const name of names) if ([...named, name].join(', ').length <= longest) named.push(name);
  const more = names.length - named.length;
  return [named.join(', '), more > 0 && `${more} more`].filter(Boolean).join(' and ');
}

/** The rows come in order of importance. It grows in three ways: by a row, by a row's second line, and by a row's whole text. */
export function tablePart(spec: TableSpec): Part {
  const { title, noun, nouns, strong = [0], pace = 1, leastRows = 1, isListed } = spec;
  const { laterTitle = `${title}, continued` } = spec;
  const ranks = spec.rows.slice(0, MOST_ROWS).map((_, index) => index / pace);
  const widthsAt = new Map<number, number[]>();
  const fittedRows = new Map<string, FittedRow>();
  return {
    contents: countOf(spec.rows.length, noun, nouns),
    ranks: [
      ranks.slice(leastRows),
      ...[SECOND_LINE_DELAY, WHOLE_TEXT_DELAY].map((delay) => ranks.map((rank) => rank + delay / pace)),
    ],
    isListed,
    at(width, steps) {
      const widths = widthsAt.get(width) ?? columnWidths(spec, width);
      widthsAt.set(width, widths);
      const head = fitRow(spec.columns, widths, () => FONTS.small, 2);
      const table = { columns: head.cells, rows: spec.rows, widths, strong };
      if (!steps) return { block: { title, caption: spec.caption, table }, height: Infinity };

      const [moreRows = 0, withTwoLines = 0, whole = 0] = steps;
      const shown = spec.rows.slice(0, leastRows + moreRows).map((row, index) => {
        const lines = index < whole ? Infinity : index < withTwoLines ? 2 : 1;
        const key = `${width} ${index} ${lines}`;
        const fitted = fittedRows.get(key) ?? fitRow(row, widths, (column) => fontOf(spec, column), lines);
        fittedRows.set(key, fitted);
        return fitted;
      });
      const unshown = spec.rows.slice(shown.length);
      if (shown.length === 0 && unshown.length > 0) return { height: 0, rest: () => this };

      const passedOn = [...unshown, ...spec.rows.filter((_, index) => shown[index]?.isCut)];
      // On page 2, what matters most gains even more on the rest.
      const later = {
        title: laterTitle,
        laterTitle,
        caption: undefined,
        rows: passedOn,
        leastRows: 1,
        pace: pace ** 2,
      };
      const rest = passedOn.length > 0 ? (): Part => tablePart({ ...spec, ...later }) : undefined;
      const aside = rest && (unshown.length > 0 ? `${shown.length} of ${spec.rows.length}` : 'Shortened');
      const caption =
        spec.namesTheRest && unshown.length > 0
          ? `Also: ${listNames(
              unshown.map(([name = '']) => name),
              LONGEST_LIST_OF_NAMES,
            )}.`
          : spec.caption;
      return {
        block: { title, aside, caption, table: { ...table, rows: shown.map(({ cells }) => cells) } },
        height: sum([
          title ? TITLE_HEIGHT : heightOf(aside, width, FONTS.body),
          shown.length > 0 && head.cells.some(Boolean) ? head.height : 0,
          ...shown.map(({ height }) => height),
          caption ? ROW_PADDING + heightOf(caption, width, shown.length > 0 ? FONTS.small : FONTS.body) : 0,
        ]),
        rest,
      };
    },
  };
}

/** For page 2, where it comes after what page 1 passed on, and may get no room at all. Each row asks to be whole. */
export function laterTablePart(spec: TableSpec): Part {
  const part = tablePart({ ...spec, leastRows: 0 });
  const [rowRanks = []] = part.ranks;
  return { ...part, ranks: part.ranks.map(() => rowRanks.map((rank) => rank + LATER)) };
}
