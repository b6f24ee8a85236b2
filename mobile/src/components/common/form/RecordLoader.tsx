import { RECORD_TYPES, type Collection } from '@symptom-diary/core/records';
import { isDay } from '@symptom-diary/core/time';
import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement } from 'react';
import { goBack } from '@/hooks/navigation';
import { useRecord, type Entry } from '@/hooks/records';
import { EmptyPrompt } from '../EmptyPrompt';
import { Screen } from '../Screen';
import { Skeleton } from '../Skeleton';
import { DraftScope } from './DraftScope';
import { useDraftState } from './useDraft';

interface RecordLoaderProps<C extends Collection> {
  collection: C;
  form: ComponentType<{ entry?: Entry<C> }>;
}

/** Opens a form: on the record that the link's `id` and `day` name, or empty if it names none. */
export function RecordLoader<C extends Collection>({
  collection,
  form: Form,
}: RecordLoaderProps<C>): ReactElement {
  const { id, day } = useLocalSearchParams<{ id?: string; day?: string }>();
  return (
    <DraftScope>
      {id ? (
        <Existing collection={collection} form={Form} id={id} day={day && isDay(day) ? day : undefined} />
      ) : (
        <Form />
      )}
    </DraftScope>
  );
}

function Existing<C extends Collection>(
  props: RecordLoaderProps<C> & { id: string; day?: string },
): ReactElement {
  const { collection, form: Form, id, day } = props;
  const found = useRecord(collection, id, day);
  // The form outlives its record: deleting it, here or on another device, must not take typed text away.
  const [entry, setEntry] = useDraftState('entry', found);
  if (found && found !== entry) setEntry(found);

  if (entry) return <Form entry={entry} />;
  return (
    <Screen title="Entry">
      {found === undefined ? (
        <Skeleton rows={4} height={64} />
      ) : (
        <EmptyPrompt
          icon="search-outline"
          title={`This ${RECORD_TYPES[collection].one} is not in your diary`}
          message="It may have been deleted, or may not have synced to this device yet."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
