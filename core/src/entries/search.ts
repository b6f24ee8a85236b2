// Finding records by their words.
import { findMedication, plainWords, planName, type Medicine } from '../medications';
import {
  APPOINTMENT_TYPES,
  BLEED_SEVERITIES,
  BLEED_TYPES,
  BRUISE_SIZES,
  DOSE_STATUSES,
  EVENT_TYPES,
  INFUSION_LOCATIONS,
  MOODS,
  PETECHIAE_EXTENTS,
  PLATELET_SOURCES,
  type FieldsOf,
  type RecordOf,
} from '../records';
import { areaNames } from './describe';
import { ENTRY_COLLECTIONS, type EntryCollection } from './timeline';

type Searched = EntryCollection | 'plans' | 'pastTreatments';
type SearchedRecords = { [C in Searched]?: RecordOf<C>[] };
type Phrase = string | number | undefined;

export const SEARCHED_COLLECTIONS: readonly Searched[] = [...ENTRY_COLLECTIONS, 'plans', 'pastTreatments'];

/** A word is one bit of a number. */
const MOST_WORDS = 30;

interface Context {
  words: string[];
  /** By the plan's id. */
  medicines: Map<string, string>;
}

function namesOf(medicine: Medicine): string {
  const listed = findMedication(medicine.medicationCode);
  return [planName(medicine), medicine.customName, listed?.drugClass, ...(listed?.otherNames ?? [])].join(
    ' ',
  );
}

// Kept apart, not joined: years of records share a few hundred phrases, and each is compared once.
// prettier-ignore
const PHRASES: { [C in Searched]: (fields: FieldsOf<C>, context: Context) => Phrase[] } = {
  platelets: ({ value, source, note }) => ['platelets counts', value, PLATELET_SOURCES[source], note],
  bruises: ({ count, size, areas, note }) => ['bruises bruising', count, BRUISE_SIZES[size], areaNames(areas), note],
  petechiae: ({ extent, areas, note }) => ['petechiae', PETECHIAE_EXTENTS[extent], areaNames(areas), note],
  bleeds: ({ type, severity, note }) =>
    [type === 'nose' ? 'nosebleeds' : 'bleeds', 'bleeding', BLEED_TYPES[type], BLEED_SEVERITIES[severity], note],
  wellbeing: ({ fatigue, mood, note }) => ['fatigue and mood', fatigue, MOODS[mood - 1], note],
  doses: ({ planId, status, amount, unit, injectionSite, infusionLocation, note }, { medicines }) => [
    'medication doses', medicines.get(planId), DOSE_STATUSES[status], amount, unit,
    injectionSite, infusionLocation && INFUSION_LOCATIONS[infusionLocation], note,
  ],
  appointments: ({ type, place, notes }) =>
    ['appointments', APPOINTMENT_TYPES[type], type === 'labDraw' ? 'blood tests' : undefined, place, notes],
  // A search for bleeding must not bring up every day that had none.
  events: ({ type, title, note }, { words }) =>
    ['events', type === 'clearDay' && !words.includes('no') ? 'clear days' : EVENT_TYPES[type], title, note],
  plans: (plan) => ['treatments', namesOf(plan), plan.note, plan.endReason],
  pastTreatments: (course) => ['past treatments', namesOf(course), course.outcome, course.endReason],
};

/** Keyboards differ in their apostrophes, and people type both `50mg` and `50 mg`. */
export function searchWords(text: string): string[] {
  const spaced = text
    .replace(/['‘’]/g, '')
    .replace(/["“”&:;!?<]/g, ' ')
    .replace(/(\d)[.,](?=\d)/g, '$1_')
    .replace(/\d[\d_]*/g, ' $& ');
  return plainWords(spaced);
}

/**
 * Gives a function that keeps the records holding every word of a query, in their order. A word may be part of a
 * longer one, but a number must be whole. The function remembers the phrases that it has met.
 */
export function createSearch(): <Records extends SearchedRecords>(
  records: Records,
  query: string,
) => Records {
  const plainPhrases = new Map<Phrase, string>();

  function plain(phrase: Phrase): string {
    const text = plainPhrases.get(phrase) ?? ` ${searchWords(String(phrase)).join(' ')} `;
    plainPhrases.set(phrase, text);
    return text;
  }

  return <Records extends SearchedRecords>(records: Records, query: string): Records => {
    const words = searchWords(query).slice(0, MOST_WORDS);
    const wanted = words.map((word) => (/^\d/.test(word) ? ` ${word} ` : word));
    const everyWord = 2 ** words.length - 1;
    const context = { words, medicines: new Map(records.plans?.map((plan) => [plan.id, namesOf(plan)])) };
    const compared = new Map<Phrase, number>();

    function addWordsIn(found: number, phrase: Phrase): number {
      if (phrase === undefined) return found;
      let own = compared.get(phrase);
      if (own === undefined) {
        const text = plain(phrase);
        own = wanted.reduce((bits, word, at) => (text.includes(word) ? bits | (1 << at) : bits), 0);
        compared.set(phrase, own);
      }
      return found | own;
    }

    function matchesIn<C extends Searched>(collection: C): FieldsOf<C>[] {
      const phrasesOf = PHRASES[collection];
      const all = (records[collection] ?? []) as FieldsOf<C>[];
      return all.filter((record) => phrasesOf(record, context).reduce<number>(addWordsIn, 0) === everyWord);
    }

    return Object.fromEntries(SEARCHED_COLLECTIONS.map((each) => [each, matchesIn(each)])) as Records;
  };
}
