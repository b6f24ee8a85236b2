import type { MEDICINE_FORMS } from '../records/choices';
import medications from './medications.json';

export type MedicineForm = keyof typeof MEDICINE_FORMS;

export interface Medication {
  /** Plans store it, so it never changes. */
  code: string;
  name: string;
  otherNames: string[];
  drugClass: string;
  form: MedicineForm;
  defaultUnit: string;
  defaultRoute: string;
  chemblId?: string;
}

/** The part of a plan that says which medicine it is for. */
export interface Medicine {
  medicationCode?: string;
  customName?: string;
  form?: MedicineForm;
  chemblId?: string;
}

export const MEDICATIONS = medications as Medication[];

export const USUAL_ROUTES: Record<MedicineForm, string> = {
  oral: 'oral',
  injection: 'subcutaneous',
  infusion: 'intravenous',
};

export function findMedication(code: string | undefined): Medication | undefined {
  return MEDICATIONS.find((medication) => medication.code === code);
}

/** A code from a newer list than this app's stands in for its name. */
export function planName({ medicationCode, customName }: Medicine): string {
  return findMedication(medicationCode)?.name ?? customName ?? medicationCode ?? '';
}

export function planForm({ medicationCode, form }: Medicine): MedicineForm {
  return findMedication(medicationCode)?.form ?? form ?? 'oral';
}

const SUPPORTIVE_CLASSES = ['Antibiotic', 'Bisphosphonate', 'Iron', 'Proton pump inhibitor', 'Supplement'];

/** Where not all fit, the list's medicines for ITP come first, then typed names, then the list's supportive ones. */
export function medicineRank({ medicationCode }: Medicine): number {
  const listed = findMedication(medicationCode);
  if (!listed) return 1;
  return SUPPORTIVE_CLASSES.includes(listed.drugClass) ? 2 : 0;
}
