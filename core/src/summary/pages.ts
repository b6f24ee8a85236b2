// Page 1 stands alone, page 2 takes what it can of the rest, and each says what it passes on.
import { entryParts } from './appendix';
import { fillPage, type Band, type FilledPage, type PlacedBlock } from './layout/fill';
import { footerHeight, headerHeight, roomOn, type SummaryHeader } from './layout/frame';
import { FONTS, GUTTER, HEADER_PADDING } from './layout/metrics';
import type { Part } from './layout/part';
import type { Paper } from './paper';
import {
  activityPart,
  coursePart,
  rangePart,
  skinPart,
  wellbeingPart,
  withChartedRange,
} from './parts/charts';
import { figuresPart, lastCountsPart, otherCountsPart } from './parts/counts';
import { currentPart } from './parts/current';
import { coursesPart, earlierPart } from './parts/earlier';
import { appointmentsPart, eventsPart, notesPart } from './parts/entries';
import { conditionsPart, questionsPart } from './parts/patient';
import { bleedsPart, symptomsPart } from './parts/symptoms';
import { treatmentsPart } from './parts/treatments';
import type { SummaryRequest } from './request';

export interface SummaryPage {
  /** `Page 1`, `Page 2`, or `Appendix`, which runs over as many sheets as it needs. */
  label: string;
  /** From top to bottom. The blocks of one band stand side by side. */
  bands: PlacedBlock[][];
  /** What the page leaves to later ones. */
  foot?: string;
}

const LEFT_SHARE = 0.45;
const WIDE_LEFT_SHARE = 0.54;
const FIGURES_SHARE = 0.14;
/** Page 1 is filled before page 2's contents are known, and keeps this many lines to list them. */
const CONTENTS_LINES = 2;
const LEFT_OUT_LINES = 4;

function firstBands(request: SummaryRequest, width: number, besideCounts: Part | undefined): Band[] {
  const counts = lastCountsPart(request, besideCounts ? (width - GUTTER) * LEFT_SHARE : width);
  const countsBand: Band =
    besideCounts && counts?.isCramped
      ? {
          parts: [lastCountsPart(request, (width - GUTTER) * WIDE_LEFT_SHARE), besideCounts],
          split: WIDE_LEFT_SHARE,
        }
      : { parts: [counts, besideCounts], split: LEFT_SHARE };
  return [
    { parts: [conditionsPart(request)] },
    { parts: [currentPart(request)] },
    { parts: [figuresPart(request), rangePart(withChartedRange(request))], split: FIGURES_SHARE },
    { parts: [coursePart(request)] },
    countsBand,
    { parts: [bleedsPart(request), symptomsPart(request)], split: LEFT_SHARE },
    { parts: [questionsPart(request)] },
  ];
}

function inPairs(wanted: (Part | undefined)[]): Band[] {
  const parts = wanted.filter(Boolean);
  return parts.flatMap((_, index) => (index % 2 === 0 ? { parts: parts.slice(index, index + 2) } : []));
}

function secondBands(request: SummaryRequest, passedOn: Part[], skin: Part | undefined): Band[] {
  const charted = withChartedRange(request);
  const alone = (part: Part | undefined): Band => ({ parts: [part] });
  return [
    ...[...passedOn, treatmentsPart(request), coursesPart(request), eventsPart(request)].map(alone),
    ...inPairs([skin, wellbeingPart(charted), activityPart(charted)]),
    ...inPairs([otherCountsPart(request), appointmentsPart(request)]),
    alone(notesPart(request)),
  ];
}

function describeAppendix(leftOut: Part[], isAttached: boolean | undefined): string {
  const list = leftOut.map(({ contents }) => contents).join(', ');
  if (isAttached) return `In the appendix: ${list && `${list}, and `}every entry in the range.`;
  return `${list && `Left out or shortened: ${list}. `}An appendix of every entry is available from the patient.`;
}

export function layOut(request: SummaryRequest, header: SummaryHeader, paper: Paper): SummaryPage[] {
  const { width, height } = roomOn(paper);
  const [earlier, skin] = [earlierPart(request), skinPart(withChartedRange(request))];
  const firstHeight =
    height -
    headerHeight(header, width) -
    footerHeight([header.provenance], width) -
    CONTENTS_LINES * FONTS.small.line;
  const secondHeight =
    height - FONTS.fact.line - HEADER_PADDING - footerHeight([], width) - LEFT_OUT_LINES * FONTS.small.line;
  // With no earlier treatment, as for a child who is only watched, the chart of bruises takes its place.
  const opening = firstBands(request, width, earlier ?? skin);
  const fillFirst = (bands: Band[]): FilledPage =>
    fillPage(bands, { width, height: firstHeight }, 'see page 2');
  const first = fillFirst(opening);
  const following = secondBands(request, first.rest, earlier && skin);
  const second = fillPage(following, { width, height: secondHeight }, 'see below');

  const ending = describeAppendix(second.rest, request.appendix);
  const titles = second.bands.flat().map(({ title }) => title.replace(', continued', ''));
  const mayShare = first.rest.length === 0 && first.neededHeight + second.neededHeight <= firstHeight;
  const only = mayShare ? fillFirst([...opening, ...following]) : undefined;
  const pages: SummaryPage[] =
    only?.rest.length === 0
      ? [{ label: 'Page 1', bands: only.bands, foot: ending }]
      : [
          { label: 'Page 1', bands: first.bands, foot: `On page 2: ${titles.join(' · ')}.` },
          { label: 'Page 2', bands: second.bands, foot: ending },
        ];
  if (!request.appendix) return pages;

  const bands = [...second.rest.filter(({ isListed }) => !isListed), ...entryParts(request)].flatMap(
    (part) => {
      const { block } = part.at(width);
      return block ? [[{ ...block, width }]] : [];
    },
  );
  return bands.length > 0 ? [...pages, { label: 'Appendix', bands }] : pages;
}
