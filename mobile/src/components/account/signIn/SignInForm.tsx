import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { requestEmailCode, signInWithCode, signInWithGoogle, type SignInOptions } from '@/stores/account';
import { GoogleButton } from './GoogleButton';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/fields/TextField';
import { Inline, Stack } from '@/components/common/Stack';
import { messageOf, showToast } from '@/components/common/toast';

/** Signing in with an emailed code: the address, then the code. The server's refusals show under the field. */
export function SignInForm({ options }: { options?: SignInOptions }): ReactElement {
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState(false);
  const [{ busy, error }, setRequest] = useState<{ busy?: boolean; error?: string }>({});
  // A second request would void the first code, so a double tap must not make one.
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
      await requestEmailCode(email);
      if (sent) showToast({ message: 'A new code is on its way' });
      setCode('');
      setSent(true);
    });
  }

  function signIn(): void {
    if (!code.trim()) return setRequest({ error: 'Enter the 6-digit code from the email.' });
    void attempt(() => signInWithCode(email, code, options));
  }

  function changeAddress(): void {
    setSent(false);
    setRequest({});
  }

  if (!sent) {
    return (
      <Stack key="address">
        <TextField
          label="Email"
          value={email}
          onChange={setEmail}
          error={error}
          hint="No password: we email you a 6-digit code."
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={sendCode}
        />
        <Button label="Send code" busy={busy} onPress={sendCode} />
        <GoogleButton onIdToken={(idToken) => void attempt(() => signInWithGoogle(idToken, options))} />
      </Stack>
    );
  }

  return (
    <Stack key="code">
      <TextField
        large
        autoFocus
        label="Code"
        hint={`Sent to ${email.trim()}. It lasts 10 minutes.`}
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
