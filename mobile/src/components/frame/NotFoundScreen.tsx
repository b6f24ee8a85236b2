import type { ReactElement } from 'react';
import { goHome } from '@/hooks/navigation';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Screen } from '@/components/common/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyPrompt
        icon="compass-outline"
        title="There is no such page"
        action={{ label: 'Open the diary', onPress: goHome }}
      />
    </Screen>
  );
}
