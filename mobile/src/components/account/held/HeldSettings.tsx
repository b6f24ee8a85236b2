import type { ReactElement } from 'react';
import { useHeldCopies } from '@/stores/heldCopies';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { askToRemove } from './askToRemove';
import { RestoreCard } from './RestoreCard';

export function HeldSettings(): ReactElement | null {
  const copies = useHeldCopies();
  if (copies.length === 0) return null;
  return (
    <Section label="Earlier diary">
      {copies.map((copy) => (
        <RestoreCard key={copy.id} id={copy.id}>
          <Button variant="plain" label="Remove from this device" onPress={() => void askToRemove(copy)} />
        </RestoreCard>
      ))}
    </Section>
  );
}
