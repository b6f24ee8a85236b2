import type { ReactElement } from 'react';
import type { CalendarButtonProps } from './saved';

/** A phone rings its own reminders. */
export const CalendarButton = (_props: CalendarButtonProps): ReactElement | null => null;
