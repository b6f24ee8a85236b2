// What the user left out is removed here, once, so that no part of a summary can show it.
import { planStatus } from '../dosing';
import { planName } from '../medications';
import { LAST_DAY } from '../time';
import { timelinesOf } from './parts/treatments';
import { entriesOf, has, type SummaryRequest } from './request';

type Records = SummaryRequest['records'];

const NO_NOTES = { note: undefined, notes: undefined, outcome: undefined };

function nextVisitsNotes(request: SummaryRequest): string | undefined {
  if (!has(request, 'background') || request.notes === false) return undefined;
  const coming = entriesOf(request, 'appointments', { from: request.today, to: LAST_DAY });
  return coming.find(({ type }) => type === 'haematology')?.notes;
}

function chosenRecords(request: SummaryRequest, collection: keyof Records): object[] {
  if (!has(request, collection === 'plans' || collection === 'doses' ? 'treatments' : collection)) return [];
  const hasBackground = has(request, 'background');
  if (collection !== 'plans')
    return hasBackground ? request.records[collection] : entriesOf(request, collection);
  const inRange = new Set(timelinesOf(request).map(({ plan }) => plan));
  const byName = [...request.records.plans].sort((a, b) => planName(a).localeCompare(planName(b)));
  return byName.filter(
    (plan) =>
      inRange.has(plan) ||
      (hasBackground && (has(request, 'pastTreatments') || planStatus(plan, request.today) === 'active')),
  );
}

export function withChosenOnly(request: SummaryRequest): SummaryRequest {
  const { profile, notes = true, questions = nextVisitsNotes(request) } = request;
  const { displayName, plateletReference } = profile;
  const lists = (Object.keys(request.records) as (keyof Records)[]).map((collection) => {
    const records = chosenRecords(request, collection);
    return [collection, notes ? records : records.map((record) => ({ ...record, ...NO_NOTES }))];
  });
  return {
    ...request,
    questions,
    profile: has(request, 'background') ? profile : { displayName, plateletReference },
    records: Object.fromEntries(lists) as Records,
    scheduledLogs: has(request, 'treatments') ? request.scheduledLogs : [],
  };
}
