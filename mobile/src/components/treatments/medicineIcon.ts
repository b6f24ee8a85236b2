import { planForm, type Medicine, type MedicineForm } from '@symptom-diary/core/medications';
import type { IconName } from '@/components/common/Icon';

const ICONS: Record<MedicineForm, IconName> = {
  oral: 'medical-outline',
  injection: 'eyedrop-outline',
  infusion: 'water-outline',
};

export function medicineIcon(medicine: Medicine): IconName {
  return ICONS[planForm(medicine)];
}
