import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';

export function ExportJobStatus({ step, failure }: { step?: string; failure?: string }): ReactElement | null {
  if (failure) return <Notice tone="danger" message={failure} />;
  if (!step) return null;
  return (
    <Text aria-live="polite" variant="detail" tone="quiet" centred>
      {step}
    </Text>
  );
}
