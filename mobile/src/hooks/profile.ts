import { DEFAULT_PLATELET_REFERENCE, type EmailChange, type Profile } from '@symptom-diary/core/records';
import { useDiaryStore } from '../stores/accountManager';

const NOBODY: Profile = {
  id: '',
  email: '',
  plateletReference: DEFAULT_PLATELET_REFERENCE,
  createdAt: '',
  updatedAt: '',
  version: 0,
};

/** Blank while signed out. */
export function useProfile(): Profile {
  return useDiaryStore(({ profile }) => profile ?? NOBODY);
}

export function useEmailChange(): EmailChange | undefined {
  return useDiaryStore(({ profile }) => profile?.emailChange);
}
