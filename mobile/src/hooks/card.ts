import { buildCard, type MedicalCard } from '@symptom-diary/core/card';
import { addDays, LAST_DAY } from '@symptom-diary/core/time';
import { useMemo } from 'react';
import { useToday } from './clock';
import { useProfile } from './profile';
import { useLatest, usePlans, useRecords } from './records';
import { usePullOnOpening, useSyncCaveat } from './sync';

const DAYS_OF_DOSES = 90;

/** The card waits for neither the network nor the disk: until `isRead`, it holds what has been read so far. */
export function useMedicalCard(): { card: MedicalCard; isRead: boolean } {
  usePullOnOpening();
  const today = useToday();
  const profile = useProfile();
  const caveat = useSyncCaveat();
  const plans = usePlans();
  const latestCount = useLatest('platelets');
  const splenectomy = useLatest('events', { match: ({ type }) => type === 'splenectomy' });
  const doses = useRecords('doses', { from: addDays(today, -DAYS_OF_DOSES), to: LAST_DAY });
  const card = useMemo(
    () => buildCard({ today, profile, caveat, plans, latestCount, splenectomy, doses: doses ?? [] }),
    [today, profile, caveat, plans, latestCount, splenectomy, doses],
  );
  return { card, isRead: [latestCount, splenectomy, doses].every((found) => found !== undefined) };
}
