import { formatNearDay, formatTime } from '@symptom-diary/core/time';
import type { DiaryItem } from '@/hooks/timeline';

/** `Tomorrow, 09:00` */
export function appointmentTime({ day, time }: DiaryItem, today: string): string {
  return `${formatNearDay(day, today)}, ${formatTime(time)}`;
}
