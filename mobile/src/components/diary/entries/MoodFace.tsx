import type { ReactElement } from 'react';
import { Path, Svg } from '@/components/common/svg';

const HEAD = 'M1.5 16a14.5 14.5 0 0 0 29 0a14.5 14.5 0 0 0 -29 0';
const EYES = 'M11.5 13v0.1M20.5 13v0.1';

/** The mouth bends from a frown at 1 to a smile at 5. */
export function MoodFace({ mood, size, color }: { mood: number; size: number; color: string }): ReactElement {
  const bend = (mood - 3) * 3.2;
  const mouth = `M10.5 ${21 - bend / 3}q5.5 ${bend} 11 0`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Path d={HEAD + mouth} fill="none" stroke={color} strokeWidth={1.8} strokeLinecap="round" />
      <Path d={EYES} stroke={color} strokeWidth={3.4} strokeLinecap="round" />
    </Svg>
  );
}
