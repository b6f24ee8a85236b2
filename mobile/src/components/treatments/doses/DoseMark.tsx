import type { CalendarMark } from '@symptom-diary/core/dosing';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/common/Icon';
import type { Tone } from '@/components/common/Text';

// Each has a shape of its own, so colour is never the only sign.
const LOOKS: Record<CalendarMark, { icon: IconName; tone: Tone; scale?: number }> = {
  taken: { icon: 'checkmark-circle', tone: 'done' },
  missed: { icon: 'close', tone: 'danger' },
  skipped: { icon: 'play-skip-forward', tone: 'gold' },
  notLogged: { icon: 'ellipse-outline', tone: 'quiet' },
  due: { icon: 'radio-button-on', tone: 'gold' },
  upcoming: { icon: 'ellipse', tone: 'quiet', scale: 0.45 },
  extra: { icon: 'add', tone: 'done' },
  beforeDiary: { icon: 'remove', tone: 'quiet' },
  unsynced: { icon: 'cloud-outline', tone: 'quiet' },
};

export function markTone(mark: CalendarMark): Tone {
  return LOOKS[mark].tone;
}

export function DoseMark({ mark, size }: { mark: CalendarMark; size: number }): ReactElement {
  const { icon, tone, scale = 1 } = LOOKS[mark];
  return <Icon name={icon} tone={tone} size={Math.round(size * scale)} />;
}
