import { conventions, setConventions } from '@symptom-diary/core/time';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { region } from '../services/region';

const currentKey = (): string => JSON.stringify(conventions());

/** Changes with the device's way of writing times and dates, so that what was worded before is drawn again. */
export const useConventionsKey = create(currentKey);

function adopt(): void {
  setConventions(region.conventions());
  useConventionsKey.setState(currentKey());
}

/** From now on, and on each return from the background, where the user may have changed a setting. */
export function followDeviceConventions(): void {
  adopt();
  AppState.addEventListener('change', (state) => state === 'active' && adopt());
}
