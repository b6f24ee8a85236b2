import { caveatRows, recordRows, timelineRows } from '../export/rows';
import { toCsv } from '../export/sheet';
import { entriesOf, SUMMARY_SECTIONS, type SummaryRequest, type SummarySection } from './request';
import { timelinesOf } from './treatments';

/** The full export's columns without its ids, for the chosen range and sections alone. */
export function summaryCsv(request: SummaryRequest): string {
  const { plans } = request.records;
  return toCsv([
    ...caveatRows(request.caveat, request.today),
    ...(Object.keys(SUMMARY_SECTIONS) as SummarySection[])
      .filter((section) => request.sections.includes(section))
      .flatMap((section) =>
        section === 'treatments'
          ? [...timelineRows(timelinesOf(request)), recordRows('doses', entriesOf(request, 'doses'), plans)]
          : recordRows(section, entriesOf(request, section), plans),
      ),
  ]);
}
