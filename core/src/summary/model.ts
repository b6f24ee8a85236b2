// What a summary says, page by page. The PDF and the preview on screen both show this and nothing else.
import { MAY_BE_PARTIAL } from '../export/rows';
import { formatDay, type DayRange } from '../time';
import { formatRange } from '../trends';
import { withChosenOnly } from './chosen';
import type { SummaryHeader } from './layout/frame';
import { layOut, type SummaryPage } from './pages';
import type { Paper } from './paper';
import { describeSplenectomy, patientFacts } from './parts/patient';
import { SUMMARY_SECTIONS, type SummaryRequest } from './request';

interface SummaryNames {
  fileName: string;
  subject: string;
}

export interface Summary extends SummaryNames, SummaryHeader {
  paper: Paper;
  pages: SummaryPage[];
}

/** For the files and the email. They name neither the person nor the condition. */
export function summaryNames(range: DayRange): SummaryNames {
  return {
    fileName: `diary-summary-${range.from}-to-${range.to}`,
    subject: `Diary summary, ${formatRange(range)}`,
  };
}

export function buildSummary(given: SummaryRequest): Summary {
  const request = withChosenOnly(given);
  const { profile, range, sections, notes, today, caveat, paper = 'A4' } = request;
  const header: SummaryHeader = {
    title: 'ITP diary summary',
    name: profile.displayName ?? 'Name not given',
    range: formatRange(range),
    facts: patientFacts(request),
    splenectomy: describeSplenectomy(given),
    provenance: [
      `Made on ${formatDay(today)} from records entered by the patient or a carer, not checked by a clinician.`,
      sections.length < Object.keys(SUMMARY_SECTIONS).length && 'Some sections were left out.',
      notes === false && 'Notes were left out.',
    ]
      .filter(Boolean)
      .join(' '),
    caveat: caveat && `${MAY_BE_PARTIAL}. ${caveat}`,
  };
  return { ...summaryNames(range), ...header, paper, pages: layOut(request, header, paper) };
}
