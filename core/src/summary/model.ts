// What a summary says, in order. The PDF and the preview on screen both show this and nothing else.
import { MAY_BE_PARTIAL } from '../export/rows';
import { diagnosisDate } from '../records';
import { formatDay, formatPartialDate, type DayRange } from '../time';
import {
  activityChart,
  formatRange,
  hasEntries,
  plateletChart,
  symptomChart,
  wellbeingChart,
  withoutEmptyColumns,
  type Chart,
  type Table,
} from '../trends';
import { keyFigures, type Figure } from './figures';
import { SUMMARY_SECTIONS, type SummaryRequest, type SummarySection } from './request';
import { entryTable, LISTED_SECTIONS, withWellbeingNotes, type ListedSection } from './tables';
import { doseTable, treatmentTable } from './treatments';

export type SummaryBlock = { title: string; caption?: string } & ({ chart: Chart } | { table: Table });

interface SummaryNames {
  fileName: string;
  subject: string;
}

export interface Summary extends SummaryNames {
  title: string;
  name: string;
  range: string;
  provenance: string;
  caveat?: string;
  figures: Figure[];
  blocks: SummaryBlock[];
}

/** Short, and wanted early in a visit, so they come before the other charts. */
const LEADING_SECTIONS: ListedSection[] = ['bleeds', 'pastTreatments', 'events'];

const NOTHING_RECORDED = 'Nothing recorded in this range.';

function tableBlock(title: string, table: Table, caption?: string): SummaryBlock {
  return {
    title,
    table: withoutEmptyColumns(table),
    caption: table.rows.length > 0 ? caption : NOTHING_RECORDED,
  };
}

function chartBlocks(chart: Chart, caption?: string): SummaryBlock[] {
  return hasEntries(chart) || chart.lanes.length > 0 ? [{ title: chart.title, chart, caption }] : [];
}

function openingChart(request: SummaryRequest): SummaryBlock[] {
  const { sections, records, scheduledLogs, range, profile, today } = request;
  const treatments = sections.includes('treatments') && {
    plans: records.plans,
    doses: [...records.doses, ...scheduledLogs],
  };
  const readings = sections.includes('platelets') ? records.platelets : [];
  const chart = plateletChart(
    { platelets: readings, ...treatments },
    { range, today, reference: profile.plateletReference },
  );
  const { lanes } = chart;
  if (!hasEntries(chart)) return chartBlocks({ ...chart, title: 'Treatment periods', panels: [] });
  const title = lanes.length > 0 ? 'Platelets and treatment' : chart.title;
  return chartBlocks({ ...chart, title }, 'The dashed line is the patient’s own reference value.');
}

function blocksOf(request: SummaryRequest): SummaryBlock[] {
  const { sections, records, range } = request;
  const when = (section: SummarySection, make: () => SummaryBlock | SummaryBlock[]): SummaryBlock[] =>
    sections.includes(section) ? [make()].flat() : [];
  const entries = (section: ListedSection): SummaryBlock[] =>
    when(section, () => tableBlock(SUMMARY_SECTIONS[section], entryTable(request, section)));

  const symptoms = (['bruises', 'petechiae', 'bleeds'] as const).filter((symptom) =>
    sections.includes(symptom),
  );
  const weekly = symptomChart(
    Object.fromEntries(symptoms.map((symptom) => [symptom, records[symptom]])),
    range,
  );
  const wellbeing = wellbeingChart(records.wellbeing, range);
  const activity = activityChart(records.activity, range);

  return [
    ...openingChart(request),
    ...when('treatments', () =>
      tableBlock(
        'Treatments',
        treatmentTable(request),
        'A dose counts on the day it was due. “Not logged” means that nothing was entered; it does not mean missed. Doses “before this diary” were due before the treatment was entered.',
      ),
    ),
    ...LEADING_SECTIONS.flatMap(entries),
    ...chartBlocks(
      weekly,
      'The number of entries. Weeks run from Monday to Sunday. Days outside the range are not counted.',
    ),
    ...when('wellbeing', () => chartBlocks(wellbeing)),
    ...when('activity', () => chartBlocks(activity, 'Read from the phone’s health data.')),
    ...LISTED_SECTIONS.filter((section) => !LEADING_SECTIONS.includes(section)).flatMap(entries),
    ...when('treatments', () => tableBlock('Dose log', doseTable(request))),
    ...when('wellbeing', () =>
      tableBlock(
        'Fatigue & mood by day',
        withWellbeingNotes(request, wellbeingChart(records.wellbeing, range, { period: 'day' }).table),
      ),
    ),
    ...when('activity', () =>
      tableBlock('Activity by day', activityChart(records.activity, range, { period: 'day' }).table),
    ),
  ];
}

/** For the files and the email. They name neither the person nor the condition. */
export function summaryNames(range: DayRange): SummaryNames {
  return {
    fileName: `diary-summary-${range.from}-to-${range.to}`,
    subject: `Diary summary, ${formatRange(range)}`,
  };
}

export function buildSummary(request: SummaryRequest): Summary {
  const { profile, range, today, caveat } = request;
  const diagnosed = diagnosisDate(profile);
  return {
    ...summaryNames(range),
    title: 'ITP diary summary',
    name: profile.displayName ?? 'Name not given',
    range: formatRange(range),
    provenance: [
      diagnosed && `Diagnosed in ${formatPartialDate(diagnosed)}.`,
      'Records entered by the patient or a carer, not checked by a clinician.',
      `Made on ${formatDay(today)}.`,
    ]
      .filter(Boolean)
      .join(' '),
    caveat: caveat && `${MAY_BE_PARTIAL}. ${caveat}`,
    figures: keyFigures(request),
    blocks: blocksOf(request),
  };
}
