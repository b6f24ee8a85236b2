import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSyncStatus } from '@/hooks/sync';
import { syncActivity } from '@/stores/activity';
import { usePreferences } from '@/stores/preferences';

/** Reads the phone's activity each time the app is opened. Draws nothing. */
export function ActivitySync(): null {
  const isSwitchedOn = usePreferences(({ activityConnected }) => activityConnected);
  const hasWholeDiary = useSyncStatus(({ complete }) => complete);

  useEffect(() => {
    if (!isSwitchedOn || !hasWholeDiary) return;
    void syncActivity();
    const watcher = AppState.addEventListener('change', (state) => state === 'active' && void syncActivity());
    return () => watcher.remove();
  }, [isSwitchedOn, hasWholeDiary]);

  return null;
}
