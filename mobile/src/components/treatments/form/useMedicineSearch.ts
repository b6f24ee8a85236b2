import { planName, type Medicine } from '@symptom-diary/core/medications';
import { useDraftState } from '@/components/common/form/useDraft';

interface MedicineSearchState {
  start: () => void;
  /** Puts back the medicine that was being replaced. Absent if there was none. */
  cancel?: () => void;
  /** Spread it on `MedicineSearch`. */
  field: { initialQuery: string; onChoose: (medicine: Medicine) => void };
}

/** While another is being searched for the form has no medicine, so that Save cannot store the one being replaced. */
export function useMedicineSearch(
  medicine: Medicine | undefined,
  onChoose: (medicine: Medicine) => void,
): MedicineSearchState {
  const [replaced, setReplaced] = useDraftState<Medicine | undefined>('replaced', undefined);
  return {
    start() {
      setReplaced(medicine);
      onChoose({});
    },
    cancel: replaced && (() => onChoose(replaced)),
    field: { initialQuery: replaced ? planName(replaced) : '', onChoose },
  };
}
