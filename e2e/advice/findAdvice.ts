// The shapes that advice on treatment takes in English. A net for slips, which does not replace reading new text.
import { MEDICATIONS } from '@symptom-diary/core/medications';

const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|')})`;

const MEDICINE_NAMES = MEDICATIONS.map(({ name }) => name.match(/^\w+/)[0]).join(' ');
const TREATMENT = `\\b${anyOf(`
  dose dosage dosing treatment therapy medicine medication drug tablet pill steroid injection infusion transfusion
  prescription splenectomy aspirin ibuprofen mg ${MEDICINE_NAMES}
`)}s?\\b`;

/** Verbs that the diary has no use for as a command. */
const PRESCRIBE = anyOf(`
  take taking increas(?:e|ing) decreas(?:e|ing) reduc(?:e|ing) rais(?:e|ing) lower(?:ing)? doubl(?:e|ing) halv(?:e|ing)
  taper(?:ing)? discontinu(?:e|ing) stop(?:ping)? switch(?:ing)? avoid(?:ing)? inject(?:ing)? restart(?:ing)? adjust(?:ing)?
`);
/** Verbs that also label the buttons with which the user records what was prescribed, such as "Change dose". */
const RECORD = anyOf(
  `chang(?:e|ing) start(?:ing)? skip(?:ping)? paus(?:e|ing) resum(?:e|ing) continu(?:e|ing) end(?:ing)? miss`,
);
const URGE = anyOf(`
  should ought must need(?:s)?\\sto consider recommend\\w* suggest\\w* advis(?:e|ed|able) try time\\sto remember\\sto
  forget\\sto want\\sto (?:best|better|safe|wise)\\sto ask\\s\\w+\\s\\w+\\s(?:about|to|whether|if) talk\\sto
`);
const COMMAND = `(?:^|[,;:] )(?:(?:please|now|then|do not|don[’']t|never|always|keep) )*`;
const ONE_OF = `(?:${TREATMENT}|\\{\\}|\\b(?:it|them|taking)\\b)`;

const ADVICE = [
  `${COMMAND}${PRESCRIBE} .{0,40}${ONE_OF}`,
  `${COMMAND}${RECORD} (?:your|taking)\\b.{0,30}${ONE_OF}`,
  `\\b${URGE}\\b.{0,30}\\b${PRESCRIBE} .{0,40}${ONE_OF}`,
  `\\b${URGE}\\b.{0,30}\\b${RECORD} (?:.{0,40}${TREATMENT}|${ONE_OF})`,
  `\\b(?:consider|recommend\\w*|suggest\\w*|may need|might need|you need|benefit from)\\b.{0,40}${TREATMENT}`,
  `${TREATMENT}.{0,30}\\b(?:too (?:high|low)|(?:not|n[’']t) (?:working|enough)|recommended|advised|(?:should|must|needs to) be (?:taken|changed|increased|reduced|stopped|raised|lowered))`,
  `\\b(?:higher|lower|recommended|usual|starting|maximum) (?:dose|dosage)\\b`,
].map((pattern) => new RegExp(pattern, 'i'));

/** The sentences among the texts that read as advice. */
export function findAdvice(texts: string[]) {
  return texts
    .flatMap((text) => text.replace(/<[^>]*>/g, '\n').split(/(?<=[.!?])\s+|\n/))
    .map((sentence) => sentence.trim())
    .filter((sentence) => ADVICE.some((pattern) => pattern.test(sentence)));
}
