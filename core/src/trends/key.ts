// The key under a chart. It shows the marks themselves, so that it needs no colour.
import { fitText, tenths, textWidth, type ChartPath, type Shapes } from './shapes';

export interface KeyEntry {
  text: string;
  /** The mark around a point, at most 14 wide. */
  sample?: (x: number, y: number) => ChartPath;
}

/** A band across a chart, with the key to the marks that it used. */
export interface Band extends Shapes {
  height: number;
  key?: KeyEntry[];
}

const LINE_HEIGHT = 16;
const SAMPLE_WIDTH = 18;
const GAP = 8;

export function drawKey(entries: KeyEntry[], width: number, top: number): Band {
  const band: Band = { paths: [], labels: [], height: 0 };
  let x = Infinity;
  for (const { text, sample } of new Map(entries.map((entry) => [entry.text, entry])).values()) {
    const indent = sample ? SAMPLE_WIDTH : 0;
    if (x + indent + textWidth(text) > width) [x, band.height] = [0, band.height + LINE_HEIGHT];
    const y = top + band.height - 3;
    if (sample) band.paths.push(sample(x + 8, y - 4));
    band.labels.push({
      text: fitText(text, width - indent),
      x: x + indent,
      y,
      ink: 'quiet',
      anchor: 'start',
    });
    x = tenths(x + indent + textWidth(text) + GAP);
  }
  return band;
}
