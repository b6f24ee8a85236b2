import type { ReactElement } from 'react';
import { linkTo } from '@/hooks/navigation';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { showFailure, showToast } from '@/components/common/toast';

async function dismiss(): Promise<void> {
  await setPreferences({ offersHistory: false });
  showToast({ message: 'You can bring it in later from Settings' });
}

export function HistoryOffer(): ReactElement | null {
  if (!usePreferences(({ offersHistory }) => offersHistory)) return null;
  return (
    <Notice
      tone="quiet"
      icon="time-outline"
      title="Bring in your history"
      message="Earlier counts, treatments and hospital stays, from a spreadsheet or from memory."
    >
      <Button compact variant="secondary" label="Bring it in" onPress={linkTo('/history')} />
      <Button compact variant="plain" label="Hide this" onPress={() => void dismiss().catch(showFailure)} />
    </Notice>
  );
}
