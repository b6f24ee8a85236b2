import { useRef } from 'react';
import { showFailure } from '@/components/common/toast';

/** Runs an action unless the last is still under way, and shows its failure. */
export function useOneAtATime(): (action: () => Promise<void>) => void {
  // State would be too late for a second tap within the same frame.
  const isBusy = useRef(false);
  return (action) => {
    if (isBusy.current) return;
    isBusy.current = true;
    action()
      .catch(showFailure)
      .finally(() => (isBusy.current = false));
  };
}
