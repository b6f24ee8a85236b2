// What people recall from years back, so its dates may be just a month or a year.
import { daysOfPartialDate, firstDayOf, isDay } from '../time';
import { EVENT_TYPES } from './choices';
import { choice, group, note, optional, optionalText, partialDate, wholeNumber } from './fields';
import { broken, obeying, type Rule } from './rules';
import { medicineRules } from './treatmentRules';

function endRule({ date, endDate }: { date: string; endDate?: string }, message: string): Rule {
  return [!!endDate && daysOfPartialDate(endDate).to < firstDayOf(date), 'endDate', message];
}

export const eventSchema = group('An event', {
  type: choice('Type', EVENT_TYPES),
  date: partialDate('Date'),
  endDate: optional(partialDate('Last day')),
  title: optionalText('Title'),
  note: note(),
}).check(
  obeying((event) =>
    broken([
      endRule(event, 'Last day cannot be before the date.'),
      ...(['date', 'endDate'] as const).map((name): Rule => [
        event.type === 'clearDay' && !isDay(event[name] ?? firstDayOf(event.date)),
        name,
        'A day with no bruising or bleeding needs an exact date.',
      ]),
    ]),
  ),
);

export const pastTreatmentSchema = group('A past treatment', {
  medicationCode: optionalText('Medication code'),
  customName: optionalText('Medicine name'),
  date: partialDate('Date'),
  endDate: optional(partialDate('End date')),
  doseCount: optional(wholeNumber('Number of doses', 1, 9999, 'must be a whole number, such as 4')),
  outcome: note('What happened'),
  endReason: note('Why it stopped'),
}).check(
  obeying((course) =>
    broken([...medicineRules(course), endRule(course, 'End date cannot be before the start.')]),
  ),
);
