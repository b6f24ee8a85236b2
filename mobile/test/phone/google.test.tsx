import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GoogleButton } from '@/components/account/signIn/GoogleButton';
import { google } from '@/services/google';
import { useAccount } from '@/stores/account';
import { googleSignIn } from './doubles/googleSignIn';

const onIdToken = jest.fn();

async function show(googleClientId) {
  useAccount.setState({ googleClientId });
  render(<GoogleButton onIdToken={onIdToken} />);
  await act(async () => {});
}

const press = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' })));

beforeEach(() => {
  googleSignIn.reset();
  onIdToken.mockClear();
});

test('there is no button when the server has no client id', async () => {
  await show(undefined);
  expect(screen.toJSON()).toBeNull();
});

if (Platform.OS === 'ios') {
  test('there is no button on iOS', async () => {
    await show('web-client');
    expect(screen.toJSON()).toBeNull();
  });
} else {
  test('the picked account’s token is for the server’s client, whoever signed in before', async () => {
    Object.assign(googleSignIn, { signedIn: 'earlier@gmail.com', picks: 'ada@gmail.com' });
    await show('web-client');
    await press();
    expect(onIdToken.mock.calls).toEqual([['ada@gmail.com for web-client']]);
  });

  test('dismissing the picker is not a failure', async () => {
    await show('web-client');
    await press();
    expect(onIdToken).not.toHaveBeenCalled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a phone without Play services is pointed to the emailed code', async () => {
    googleSignIn.playServices = false;
    await show('web-client');
    await press();
    expect(screen.getByText(/emailed code/)).toBeTruthy();
  });

  test('erasing forgets the account, also in a run that never showed the button', async () => {
    googleSignIn.signedIn = 'ada@gmail.com';
    await google.erase();
    await google.erase();
    expect(googleSignIn.hasPreviousSignIn()).toBe(false);
  });
}
