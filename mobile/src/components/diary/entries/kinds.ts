import { ENTRY_COLLECTIONS, type EntryCollection } from '@symptom-diary/core/entries';
import { router, type Route } from 'expo-router';

interface EntryKind {
  /** In the Add menu, and as its form's title. */
  name: string;
  /** On the Diary's filter chip. */
  plural: string;
  /** Compiles only if the form's route exists. */
  path: Extract<Route, `/log/${string}`>;
}

// prettier-ignore
export const ENTRY_KINDS: Record<EntryCollection, EntryKind> = {
  platelets:    { name: 'Platelet count',  plural: 'Platelets',      path: '/log/platelets' },
  bruises:      { name: 'Bruise',          plural: 'Bruises',        path: '/log/bruise' },
  petechiae:    { name: 'Petechiae',       plural: 'Petechiae',      path: '/log/petechiae' },
  bleeds:       { name: 'Bleed',           plural: 'Bleeds',         path: '/log/bleed' },
  wellbeing:    { name: 'Fatigue & mood',  plural: 'Fatigue & mood', path: '/log/wellbeing' },
  doses:        { name: 'Medication dose', plural: 'Doses',          path: '/log/dose' },
  appointments: { name: 'Appointment',     plural: 'Appointments',   path: '/log/appointment' },
  events:       { name: 'Event or note',   plural: 'Events',         path: '/log/event' },
};

/** What a filter chip lets through. */
export function shownBy(filter?: EntryCollection): readonly EntryCollection[] {
  return filter ? [filter] : ENTRY_COLLECTIONS;
}

export function addEntry(collection: EntryCollection): void {
  router.navigate(ENTRY_KINDS[collection].path);
}

export function openEntry(collection: EntryCollection, id: string, day: string): void {
  router.navigate({ pathname: ENTRY_KINDS[collection].path, params: { id, day } });
}
