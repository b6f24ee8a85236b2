import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { OpenDraft } from '@/stores/drafts';
import { confirm } from '../questions';
import { useDraft } from './useDraft';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

const unloadGuards = new Map<(event: Event) => void, OpenDraft | undefined>();

/** Before the app reloads itself. It asks in its own dialog, because Safari on a phone ignores `beforeunload`. */
export async function releaseForms(): Promise<boolean> {
  if (unloadGuards.size > 0 && !(await confirmDiscard())) return false;
  for (const [guard, draft] of unloadGuards) {
    window.removeEventListener('beforeunload', guard);
    draft?.discard();
    await draft?.stored;
  }
  return true;
}

/** Keeps unsaved input as a draft, and asks before the back arrow, a swipe, Android's back button or a closing tab leaves it. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  const { draft } = useDraft();
  useEffect(() => draft?.setUnsaved(unsaved), [draft, unsaved]);

  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((isSure) => {
      if (!isSure) return;
      draft?.discard();
      navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    unloadGuards.set(ask, draft);
    return () => {
      window.removeEventListener('beforeunload', ask);
      unloadGuards.delete(ask);
    };
  }, [draft, unsaved]);
}
