import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirm } from '../questions';

function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

const unloadGuards = new Set<(event: Event) => void>();

/** Before the app reloads itself. It asks in its own dialog, because Safari on a phone ignores `beforeunload`. */
export async function releaseForms(): Promise<boolean> {
  if (unloadGuards.size > 0 && !(await confirmDiscard())) return false;
  for (const guard of unloadGuards) window.removeEventListener('beforeunload', guard);
  return true;
}

/** Asks before unsaved input is lost to the back arrow, a swipe, Android's back button or a closing tab. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    unloadGuards.add(ask);
    return () => {
      window.removeEventListener('beforeunload', ask);
      unloadGuards.delete(ask);
    };
  }, [unsaved]);
}
