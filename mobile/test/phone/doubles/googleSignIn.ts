// The Google library's native module, after RNGoogleSigninModule.java.
const refusal = (code) => Object.assign(new Error(code), { code });

class GoogleSignIn {
  config;
  playServices = true;
  /** The account that the user picks; none dismisses the picker. */
  picks;
  signedIn;

  reset() {
    Object.assign(this, { config: undefined, playServices: true, picks: undefined, signedIn: undefined });
  }
  getConstants() {
    return { SIGN_IN_CANCELLED: '12501', PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE' };
  }
  async configure(config) {
    this.config = config;
  }
  async playServicesAvailable() {
    if (!this.playServices) throw refusal('PLAY_SERVICES_NOT_AVAILABLE');
    return true;
  }
  hasPreviousSignIn() {
    return this.signedIn !== undefined;
  }
  async signIn() {
    if (!this.config) throw refusal('apiClient is null - call configure() first');
    // No picker is shown while an account is signed in.
    this.signedIn ??= this.picks;
    if (!this.signedIn) throw refusal('12501');
    const { webClientId } = this.config;
    return {
      user: { email: this.signedIn },
      idToken: webClientId ? `${this.signedIn} for ${webClientId}` : null,
    };
  }
  async signOut() {
    if (!this.config) throw refusal('apiClient is null - call configure() first');
    this.signedIn = undefined;
    return null;
  }
}

export const googleSignIn = new GoogleSignIn();
