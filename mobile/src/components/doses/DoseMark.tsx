import type { DoseState } from '@symptom-diary/core/dosing';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../common/Icon';
import type { Tone } from '../common/Text';

/** `unsynced` stands in for "not logged" until that part of the history has reached this device. */
export type Mark = DoseState | 'extra' | 'beforeDiary' | 'unsynced';

// Each has a shape of its own, so colour is never the only sign.
const LOOKS: Record<Mark, { icon: IconName; tone: Tone }> = {
  taken: { icon: 'checkmark-circle', tone: 'done' },
  missed: { icon: 'close', tone: 'danger' },
  skipped: { icon: 'play-skip-forward', tone: 'gold' },
  notLogged: { icon: 'ellipse-outline', tone: 'quiet' },
  due: { icon: 'radio-button-on', tone: 'gold' },
  upcoming: { icon: 'time-outline', tone: 'quiet' },
  extra: { icon: 'add', tone: 'done' },
  beforeDiary: { icon: 'remove', tone: 'quiet' },
  unsynced: { icon: 'cloud-outline', tone: 'quiet' },
};

export function markTone(mark: Mark): Tone {
  return LOOKS[mark].tone;
}

export function DoseMark({ mark, size }: { mark: Mark; size: number }): ReactElement {
  return <Icon name={LOOKS[mark].icon} tone={LOOKS[mark].tone} size={size} />;
}
