import type { PlanDraft } from '@symptom-diary/core/dosing';
import type { CheckedForm } from '@/components/common/form/useCheckedForm';

export interface PlanFormProps {
  form: CheckedForm<PlanDraft>;
}
