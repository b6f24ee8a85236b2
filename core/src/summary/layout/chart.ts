import { PLATELET_UNIT } from '../../records';
import { CHART_TEXT_SIZE, drawChart, type Chart } from '../../trends';
import { CHART_SCALE, FONTS, ROW_PADDING, TITLE_HEIGHT } from './metrics';
import type { Part, PrintedDrawing } from './part';
import { heightOf } from './text';

interface ChartSize {
  /** Without one, this size is always shown. */
  rank?: number;
  chart: () => Chart;
}

function drawForPaper(chart: Chart, width: number): PrintedDrawing {
  const drawing = drawChart(chart, Math.floor(width / CHART_SCALE));
  const heading = drawing.labels.find(({ text }) => text.startsWith(PLATELET_UNIT));
  if (!heading) return { ...drawing, top: 0 };
  const labels = drawing.labels.filter((label) => label !== heading);
  const top = Math.min(drawing.plotTop, ...labels.map(({ y }) => y)) - CHART_TEXT_SIZE;
  return { ...drawing, labels, heading: heading.text, top };
}

/** `sizes` come smallest first. */
export function chartPart(title: string, contents: string, sizes: ChartSize[]): Part {
  const ranks = sizes.flatMap(({ rank }) => rank ?? []);
  const options = ranks.length < sizes.length ? sizes : [undefined, ...sizes];
  const part: Part = {
    contents,
    ranks: [ranks],
    at(width, [size = ranks.length] = []) {
      const chart = options[size]?.chart();
      if (!chart) return { height: 0, rest: () => ({ ...part, ranks: [ranks.map((rank) => rank + 1)] }) };
      const drawing = drawForPaper(chart, width);
      const captionHeight = chart.note ? ROW_PADDING + heightOf(chart.note, width, FONTS.small) : 0;
      return {
        block: { title, caption: chart.note, chart, drawing },
        height: TITLE_HEIGHT + (drawing.height - drawing.top) * CHART_SCALE + captionHeight,
      };
    },
  };
  return part;
}

/** The same chart with its plots `factor` times as tall. */
export function stretched(chart: Chart, factor: number): Chart {
  return {
    ...chart,
    panels: chart.panels.map((panel) => ({ ...panel, height: Math.round(panel.height * factor) })),
  };
}
