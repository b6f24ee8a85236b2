// Lines from a notes app or an email, such as `13 Feb 2024: 41 - after a cold`, which have no one delimiter.
import { readUnit } from '../../numbers';
import { readDate } from '../counts/dates';

const LONGEST_DATE_IN_WORDS = 7;
const SAMPLE_LINES = 20;
const RESULT =
  /^(?:[-–:=] )?(?:(?:platelets|plt):? )?([<>]? ?\d+(?:[.,']\d+)*(?:[ a-z/×].*?)??)(?:(?:,| [-–]) (.*))?$/i;
// Several plain words are a note. One alone may be a unit.
const REMARK = /^(<? ?[\d.,']+) (?!.*\bper\b)([a-z]+ [a-z .']+)$/i;

function splitLine(line: string): string[] | undefined {
  if (/[\t;]/.test(line)) {
    const cells = line.split(/[\t;]/);
    return readDate(cells[0]!) && cells;
  }
  const words = line.trim().split(/\s+/);
  for (let length = Math.min(words.length, LONGEST_DATE_IN_WORDS); length > 0; length--) {
    const date = words.slice(0, length).join(' ').replace(/:$/, '');
    if (!readDate(date)) continue;
    const result = RESULT.exec(words.slice(length).join(' '));
    if (!result) return undefined;
    const [, count, remark] = REMARK.exec(result[1]!) ?? [];
    if (!remark || readUnit(remark) !== 'unknown') return [date, result[1]!, result[2] ?? ''];
    return [date, count!, [remark, result[2]].filter(Boolean).join(', ')];
  }
  return undefined;
}

/** Undefined unless the text is mostly such lines. */
export function splitLooseLines(text: string): string[][] | undefined {
  const sample = text.split('\n', SAMPLE_LINES).filter((line) => /\d/.test(line));
  // More columns, or quoted cells, make it a table.
  if (/[\t;].*[\t;]|(^|[\t;,])"/m.test(text)) return undefined;
  const loose = sample.filter(splitLine);
  if (loose.length === 0 || loose.length < sample.length / 2) return undefined;
  return text.split('\n').map((line) => splitLine(line) ?? line.split(/[\t;]/));
}
