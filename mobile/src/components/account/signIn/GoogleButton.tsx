import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Stack } from '@/components/common/Stack';
import { TOUCH_TARGET } from '@/constants/layout';
import { google } from '@/services/google';
import { useAccount } from '@/stores/account';
import { logFailure } from '@/stores/failures';

interface GoogleButtonProps {
  /** Shows its own failures: this button reports only Google's. */
  onIdToken: (idToken: string) => void;
}

const UNAVAILABLE = 'Google sign-in is not available just now. You can sign in with an emailed code.';

/** Draws nothing, and loads nothing from Google, unless the server has a client id. */
export function GoogleButton({ onIdToken }: GoogleButtonProps): ReactElement | null {
  const clientId = useAccount(({ googleClientId }) => googleClientId);
  const [state, setState] = useState<'ready' | 'picking' | 'failed'>('ready');
  const slot = useRef<View>(null);
  const deliver = useEffectEvent(onIdToken);

  useEffect(() => {
    if (!clientId || google.kind !== 'button') return;
    // In a browser, a View's ref is its element.
    const parent = slot.current as unknown as HTMLElement;
    google
      .drawButton(parent, { clientId, width: parent.offsetWidth, onIdToken: (idToken) => deliver(idToken) })
      .catch((error) => {
        logFailure('Loading Google sign-in', error);
        setState('failed');
      });
  }, [clientId]);

  if (!clientId || google.kind === 'none') return null;

  const pick = async (): Promise<void> => {
    if (google.kind !== 'picker') return;
    setState('picking');
    try {
      const idToken = await google.pickAccount(clientId);
      setState('ready');
      if (idToken) onIdToken(idToken);
    } catch (error) {
      logFailure('Signing in with Google', error);
      setState('failed');
    }
  };

  return (
    <Stack>
      {google.kind === 'picker' ? (
        <Button
          variant="secondary"
          icon="logo-google"
          label="Continue with Google"
          busy={state === 'picking'}
          onPress={pick}
        />
      ) : (
        <View ref={slot} style={state !== 'failed' && styles.slot} />
      )}
      {state === 'failed' && <Notice tone="danger" message={UNAVAILABLE} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  slot: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
