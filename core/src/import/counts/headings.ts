// What headings and the names of tests mean.
import { readUnit } from '../../numbers';

const PLATELETS =
  /platelets?|\bplts?\b|\bplat\b|\bthr\b|th?rombo(?:[czs][yi]t(?!op)[a-z]*|s?\b)|plaquet[a-z]+|piastrine|(?:bloed)?plaatjes|blutplättchen|p[łl]ytki(?: krwi)?|тромбоциты|血小板(?:数|计数)?|혈소판|الصفائح(?: الدموية)?/i;
// Other things that a report says about platelets.
const NOT_THE_COUNT =
  /\b(mean|mpv|vpm|vmp|pdw|pct|ipf|lcr|fl|ab|igg|size|units?|flags?|notes?|date|min|max|low|high|goal)\b|vol(?:um|\b)|distrib|width|[ck]rit|immatur|unreif|reticul|fraction|large|giant|ratio\b|\banti|morph|estimat|clump|aggreg|function|transfus|\bref|range|normal|limit|target|comment|change|previous|average|%/i;
const FILLER =
  /\b(my|counts?|cnt|results?|values?|levels?|total|number|blood|by|auto(mated)?|edta|citrate|absolute|in|of|de|recuento|contagem)\b/gi;
const UNIT_LIKE = /\/ ?\D|\b10[ ^*e³⁴⁹]|\bper\b/i;

const HEADINGS = {
  date: /\b(dates?|day|when|data|fecha|collected|collection|drawn|taken|datetime|timestamp)\b|datum|дата|日付|日期|تاريخ/i,
  sampleDate: /collect|drawn?\b|sample|specimen|taken|[ea](nt|b)nahme|pr[ée]l[èe]v/i,
  otherDate: /birth|\bdob\b|\bborn\b|geburt|naissance|na[cs]+im|print|export|creat|updat|\bnext\b|diagnos/i,
  time: /^((collection|collected|sample|draw|test) )?(time|uhrzeit|zeit|heure|hora|ora|tijd)\b(?! ?zone)/i,
  result:
    /^((test|lab|your|numeric|observation) )?(counts?|results?|values?|(mess)?wert|ergebnis|r[ée]sulta(t|do)|val(eur|ore?)|uitslag)( value)?\b/i,
  test: /^(lab )?(test|component|analyte|analy[sz]e|parameter|exam|examen|prueba|observation|item|marker)( name)?$/i,
  unit: /\b(units?|uom|einheit|unidad(es?)?|eenheid)\b|\bunit[éà]/i,
  note: /^(notes?|notas?|notiz(en)?|comments?|commentaires?|comentarios?|kommentar|remarks?|bemerkung(en)?|opmerking(en)?|memo)$/i,
};

const LONGEST_HEADING = 200;

function asWords(text: string): string {
  return text
    .slice(0, LONGEST_HEADING)
    .replace(/[_\s]+/g, ' ')
    .replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2')
    .replace('[#/volume]', '');
}

/** Without what stands in brackets, where the unit and the range go. */
const nameIn = (text: string): string => asWords(text).replace(/[([][^()[\]]*\d[^()[\]]*[)\]]/g, '');

export function isHeading(kind: keyof typeof HEADINGS, text: string): boolean {
  return HEADINGS[kind].test(asWords(text));
}

export function mentionsPlatelets(text: string): boolean {
  return text.length > 1 && text.length < 100 && PLATELETS.test(asWords(text));
}

export function namesPlateletCount(text: string): boolean {
  return mentionsPlatelets(text) && !NOT_THE_COUNT.test(nameIn(text));
}

export function namesResult(text: string): boolean {
  return isHeading('result', text) && !NOT_THE_COUNT.test(nameIn(text)) && !/status|time|type/i.test(text);
}

/** What a heading says besides "platelet count". Any of it may be a unit, so none is dropped unread. */
export function unitInHeading(heading: string): string {
  const parts = asWords(heading)
    .replace(RegExp(PLATELETS, 'gi'), '')
    .replace(HEADINGS.result, '')
    .replace(HEADINGS.date, '')
    .replace(FILLER, '')
    .split(/[()[\]:;]|, /)
    .map((part) => part.replace(/^[\s,–-]+|[\s,.#*–-]+$/g, ''))
    .filter((part) => part !== '' && !/^[a-z. ]*[\d,.]+ ?[-–] ?[\d,.]+$/i.test(part));
  return parts.join(' ');
}

/** A title is mostly about other things, so only what looks like a unit counts. */
export function unitInTitle(title: string): string {
  if (title.length > LONGEST_HEADING) return '';
  const unit = unitInHeading(title.replace(/^.*?(\bin |units?:|\()/i, ''));
  if (unit.length < 3 || unit.includes('%')) return '';
  return readUnit(unit) !== 'unknown' || (mentionsPlatelets(title) && UNIT_LIKE.test(unit)) ? unit : '';
}
