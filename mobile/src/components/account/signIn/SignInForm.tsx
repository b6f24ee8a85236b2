import { CODE_MINUTES } from '@symptom-diary/core/api';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  forgetAwaitedCode,
  requestEmailCode,
  signInWithCode,
  signInWithGoogle,
  useCodeSentTo,
  type SignInFor,
} from '@/stores/signIn';
import { GoogleButton } from './GoogleButton';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/fields/TextField';
import { Inline, Stack } from '@/components/common/Stack';
import { messageOf, showToast } from '@/components/common/toast';

/** Signing in with an emailed code: the address, then the code. The server's refusals show under the field. */
export function SignInForm({ purpose }: { purpose: SignInFor }): ReactElement {
  const sentTo = useCodeSentTo((addresses) => addresses[purpose]);
  const [typedEmail, setEmail] = useState('');
  const email = sentTo ?? typedEmail;
  const [code, setCode] = useState('');
  const [{ busy, error }, setRequest] = useState<{ busy?: boolean; error?: string }>({});
  // A double tap must not send a second email, or use up a second try.
  const running = useRef(false);

  async function attempt(request: () => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setRequest({ busy: true });
    setRequest(
      await request().then(
        () => ({}),
        (cause: unknown) => ({ error: messageOf(cause) }),
      ),
    );
    running.current = false;
  }

  function sendCode(): void {
    if (!email.trim()) return setRequest({ error: 'Enter your email address.' });
    void attempt(async () => {
      await requestEmailCode(purpose, email);
      if (sentTo) showToast({ message: 'Look for the newest email' });
      setCode('');
    });
  }

  function signIn(): void {
    if (!code.trim()) return setRequest({ error: 'Enter the code from the email.' });
    void attempt(() => signInWithCode(purpose, email, code));
  }

  function changeAddress(): void {
    setEmail(email);
    void forgetAwaitedCode(purpose);
    setRequest({});
  }

  if (!sentTo) {
    return (
      <Stack key="address">
        <TextField
          label="Email"
          value={email}
          onChange={setEmail}
          error={error}
          hint="No password: we email you a code."
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={sendCode}
        />
        <Button label="Send code" busy={busy} onPress={sendCode} />
        <GoogleButton onIdToken={(idToken) => void attempt(() => signInWithGoogle(purpose, idToken))} />
      </Stack>
    );
  }

  return (
    <Stack key="code">
      <TextField
        large
        autoFocus
        label="Code"
        hint={`Sent to ${sentTo}. Each code lasts ${CODE_MINUTES} minutes, even if you ask for another.`}
        value={code}
        onChange={setCode}
        error={error}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <Button label="Sign in" busy={busy} onPress={signIn} />
      <Inline style={styles.links}>
        <Button compact variant="plain" label="Send it again" onPress={sendCode} />
        <Button compact variant="plain" label="Change address" onPress={changeAddress} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-around' } });
