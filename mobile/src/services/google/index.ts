// iOS. The App Store allows Google sign-in only beside one that hides the user's address, and we have none.
import type { GoogleService } from './types';

export const google = { kind: 'none', erase: async () => {} } as GoogleService;
