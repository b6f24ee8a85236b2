import type { Href } from 'expo-router';

export const PREPARE_LABEL = 'Prepare for this visit';

export function visitSummaryLink(appointmentId: string): Href {
  return { pathname: '/share', params: { visit: appointmentId } };
}
