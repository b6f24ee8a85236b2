import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { GoogleService } from './types';

async function forgetAccount(): Promise<void> {
  if (!GoogleSignin.hasPreviousSignIn()) return;
  // The library refuses to sign out until it has been configured in this run.
  GoogleSignin.configure();
  await GoogleSignin.signOut();
}

export const google = {
  kind: 'picker',

  async pickAccount(webClientId) {
    // Otherwise the last account is used again without asking.
    await forgetAccount();
    GoogleSignin.configure({ webClientId });
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const answer = await GoogleSignin.signIn();
    if (answer.type === 'cancelled') return undefined;
    if (!answer.data.idToken) throw new Error('Google gave no ID token.');
    return answer.data.idToken;
  },

  erase: forgetAccount,
} satisfies GoogleService;
