// A health platform that gives fixed days. It is for tests only, and is in no build.
import type { ActivityService } from '@/services/activity/types';

export const FIXED_DAYS = [
  { date: '2024-03-01', steps: 4200, activeMinutes: 12, distanceM: 3100 },
  { date: '2024-03-02', steps: 0 },
  { date: '2024-03-04', steps: 9800, activeMinutes: 41, distanceM: 7400 },
];

export const activity = {
  wording: { about: 'Reads this phone.', nothingRead: 'No steps were found.', absent: 'No health platform.' },
  requestAccess: jest.fn(),
  readDays: jest.fn(),
  erase: async () => {},
} satisfies ActivityService;

export function resetFixedActivity() {
  activity.requestAccess.mockReset().mockResolvedValue('granted');
  activity.readDays.mockReset().mockResolvedValue(FIXED_DAYS);
}
