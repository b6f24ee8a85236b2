import { ENTRY_COLLECTIONS } from '@symptom-diary/core/entries';
import { dayOf, daysBetween } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { useProfile } from '@/hooks/profile';
import { useMonths } from '@/hooks/records';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { Card } from '@/components/common/Card';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { TitleButton } from '@/components/common/TitleButton';
import { showFailure, showToast } from '@/components/common/toast';
import { openNewPlan } from '../links';

const DAYS_OFFERED = 7;

async function dismiss(): Promise<void> {
  await setPreferences({ offersTreatment: false });
  showToast({ message: 'You can add one later from Treatments' });
}

/** Many people with ITP take nothing. A diary that has been kept for a week without a treatment is taken to be theirs. */
export function FirstTreatmentOffer({ title, today }: { title: string; today: string }): ReactElement | null {
  const { onboardedAt = today } = useProfile();
  const hasEntries = useMonths(ENTRY_COLLECTIONS).length > 0;
  const isWanted = usePreferences(({ offersTreatment }) => offersTreatment);
  if (!isWanted || (hasEntries && daysBetween(dayOf(onboardedAt), today) >= DAYS_OFFERED)) return null;
  return (
    <Card
      title={title}
      kind="doses"
      aside={<TitleButton label="I take none" onPress={() => void dismiss().catch(showFailure)} />}
    >
      <EmptyPrompt
        compact
        kind="doses"
        title="No treatments yet"
        action={{ label: 'Add a treatment', onPress: () => openNewPlan() }}
      />
    </Card>
  );
}
