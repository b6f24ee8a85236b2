import { searchMedications, type Medicine } from '@symptom-diary/core/medications';
import { MEDICINE_FORMS } from '@symptom-diary/core/records';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { TextField } from '@/components/common/fields/TextField';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { medicineIcon } from '../medicineIcon';
import { OnlineLookup } from './OnlineLookup';

interface MedicineSearchProps {
  initialQuery: string;
  error?: string;
  onChoose: (medicine: Medicine) => void;
}

/** Drawn before the rest of the list. */
const SCREENFUL = 10;

export function MedicineSearch({ initialQuery, error, onChoose }: MedicineSearchProps): ReactElement {
  const [typed, setTyped] = useState(initialQuery);
  const query = typed.trim();
  const matches = searchMedications(query);
  const shown = useDeferredValue(Infinity, SCREENFUL);
  return (
    <Stack gap="sm">
      <TextField
        autoFocus
        label="Medicine"
        icon="search"
        placeholder="Name or brand"
        autoCorrect={false}
        autoComplete="off"
        value={typed}
        onChange={setTyped}
        error={error}
      />
      {matches.slice(0, shown).map(({ medication: { code, name, form, drugClass }, matchedName }) => (
        <Row
          key={code}
          icon={medicineIcon({ form })}
          title={matchedName ? `${name} (${matchedName})` : name}
          detail={`${MEDICINE_FORMS[form]} · ${drugClass}`}
          onPress={() => onChoose({ medicationCode: code })}
        />
      ))}
      {/^sple+n/i.test(query) && (
        <Row
          kind="events"
          title="Splenectomy"
          detail="Record it as an event"
          onPress={() => router.replace('/log/event?for=history')}
        />
      )}
      {!!query && (
        <Row
          icon="create-outline"
          title={`Use “${query}”`}
          detail="As you typed it"
          onPress={() => onChoose({ customName: query, form: 'oral' })}
        />
      )}
      <OnlineLookup key={query} query={query} onChoose={onChoose} />
    </Stack>
  );
}
