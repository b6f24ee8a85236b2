import { findMedication, planForm, planName, type Medicine } from '@symptom-diary/core/medications';
import { MEDICINE_FORMS } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { Row } from '@/components/common/Row';
import { medicineIcon } from '../medicineIcon';
import type { PlanFormProps } from './types';

interface MedicineProps {
  medicine: Medicine;
  /** Absent where the medicine cannot be changed. */
  onSearch?: () => void;
}

export function MedicineRow({
  medicine,
  detail,
  onSearch,
}: MedicineProps & { detail?: string }): ReactElement {
  return (
    <Row
      icon={medicineIcon(medicine)}
      title={planName(medicine)}
      detail={detail}
      trailing={
        onSearch && (
          <IconButton icon="swap-horizontal" tone="gold" label="Change medicine" onPress={onSearch} />
        )
      }
    />
  );
}

export function MedicineField({ form, medicine, onSearch }: MedicineProps & PlanFormProps): ReactElement {
  const listed = findMedication(medicine.medicationCode);
  return (
    <>
      <MedicineRow medicine={medicine} detail={MEDICINE_FORMS[planForm(medicine)]} onSearch={onSearch} />
      {!listed && onSearch && (
        <ChoiceField
          label="Form"
          options={MEDICINE_FORMS}
          value={planForm(medicine)}
          error={form.messages.medicine}
          onChange={(chosen) => form.set('form', chosen)}
        />
      )}
    </>
  );
}
