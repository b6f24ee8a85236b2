import { caveatRows, recordRows, rowGroup, timelineRows } from '../export/rows';
import { toCsv, type RowGroup } from '../export/sheet';
import { planName } from '../medications';
import { withChosenOnly } from './chosen';
import { notesOf, timelinesOf } from './parts/treatments';
import { entriesOf, SUMMARY_SECTIONS, type SummaryRequest, type SummarySection } from './request';

function treatmentRows(request: SummaryRequest): RowGroup[] {
  const timelines = timelinesOf(request);
  const noted = timelines
    .map(({ plan }) => ({
      subject: { name: planName(plan), ...notesOf(plan, request) },
      when: plan.startDate,
    }))
    .filter(({ subject }) => subject.note ?? subject.endReason);
  return [
    ...timelineRows(timelines),
    recordRows('doses', entriesOf(request, 'doses'), request.records.plans),
    rowGroup(
      'Treatment note',
      {
        Treatment: ({ name }) => name,
        'Why it stopped': ({ endReason }) => endReason,
        Note: ({ note }) => note,
      },
      noted,
    ),
  ];
}

/** The full export's columns without its ids, for the chosen range and sections alone. */
export function summaryCsv(given: SummaryRequest): string {
  const request = withChosenOnly(given);
  const { plans } = request.records;
  return toCsv([
    ...caveatRows(request.caveat, request.today),
    ...(Object.keys(SUMMARY_SECTIONS) as SummarySection[])
      .filter((section) => request.sections.includes(section))
      .filter((section) => section !== 'background')
      .flatMap((section) =>
        section === 'treatments'
          ? treatmentRows(request)
          : recordRows(section, entriesOf(request, section), plans),
      ),
  ]);
}
