import type { DateAction } from '@symptom-diary/core/dosing';
import type { DayRange } from '@symptom-diary/core/time';
import { router } from 'expo-router';

/** With `again`, the form opens on that ended plan's medicine and schedule. */
export function openNewPlan(again?: string): void {
  router.navigate({ pathname: '/treatments/new', params: again ? { again } : {} });
}

export function openPlan(id: string): void {
  router.navigate({ pathname: '/treatments/[id]', params: { id } });
}

export function openPlanNotes(id: string): void {
  router.navigate({ pathname: '/treatments/notes', params: { id } });
}

/** Without an id, the form is empty. */
export function openPastTreatment(id?: string): void {
  router.navigate({ pathname: '/treatments/past', params: id ? { id } : {} });
}

export function openFillDays(id: string, { from, to }: DayRange): void {
  router.navigate({ pathname: '/treatments/fill', params: { id, from, to } });
}

export function openChange(id: string): void {
  router.navigate({ pathname: '/treatments/edit', params: { id } });
}

export function openCorrection(id: string, step: number): void {
  router.navigate({ pathname: '/treatments/edit', params: { id, step } });
}

export function openDates(id: string, action: DateAction): void {
  router.navigate({ pathname: '/treatments/dates', params: { id, action } });
}

/** A saved pause is known by its first day. */
export function openPause(id: string, from: string): void {
  router.navigate({ pathname: '/treatments/dates', params: { id, action: 'pause', from } });
}

/** Leaves a form that was opened from one plan's page for the page of another. */
export function returnToPlan(id: string): void {
  router.dismissTo({ pathname: '/treatments/[id]', params: { id } });
}
