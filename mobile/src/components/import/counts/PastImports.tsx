import { pastImports, type PastImport } from '@symptom-diary/core/import';
import { countOf, formatInstant } from '@symptom-diary/core/time';
import { useMemo, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { PagedRows } from '@/components/common/PagedRows';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { Entry } from '@/hooks/records';
import { describeSpan } from './wording';

interface PastImportsProps {
  diary: Entry<'platelets'>[];
  onUndo: (past: PastImport) => void;
}

export function PastImports({ diary, onUndo }: PastImportsProps): ReactElement | null {
  const imports = useMemo(
    () => pastImports(diary).map((past) => ({ ...past, span: describeSpan(past.counts) })),
    [diary],
  );
  if (imports.length === 0) return null;
  return (
    <Card title="Your imports">
      <PagedRows rows={imports} firstPage={3}>
        {(shown) =>
          shown.map((past) => (
            <Stack key={past.importedAt} gap="sm">
              <Row
                bare
                title={countOf(past.counts.length, 'count')}
                aside={formatInstant(past.importedAt)}
                detail={past.span}
              />
              <Button
                compact
                variant="danger"
                label="Undo import"
                aria-label={`Undo import of ${countOf(past.counts.length, 'count')}, ${formatInstant(past.importedAt)}`}
                onPress={() => onUndo(past)}
              />
            </Stack>
          ))
        }
      </PagedRows>
      <Text variant="caption" tone="quiet">
        Undoing removes an import’s counts from all your devices. Any that you have edited since stay.
      </Text>
    </Card>
  );
}
