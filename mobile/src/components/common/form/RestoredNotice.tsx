import { describeWhen } from '@symptom-diary/core/dosing';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useDraft } from './useDraft';
import { confirmDiscard } from './useLeaveGuard';

export function RestoredNotice(): ReactElement | null {
  const today = useToday();
  const { draft, startAfresh } = useDraft();
  const [restored] = useState(draft?.restored);
  if (!restored) return null;
  return (
    <Notice
      icon="create-outline"
      title="Draft restored"
      message={`Not saved yet. Started ${describeWhen(restored.startedAt, today)}.`}
    >
      <Button
        compact
        variant="secondary"
        label="Discard draft"
        onPress={() => void confirmDiscard().then((isSure) => isSure && startAfresh?.())}
      />
    </Notice>
  );
}
