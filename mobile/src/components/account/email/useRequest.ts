import type { FieldMessages } from '@symptom-diary/core/records';
import { useRef, useState } from 'react';
import { refusedFields } from '@/stores/accountAccess';
import { messageOf } from '@/components/common/toast';

interface RequestState {
  busy?: boolean;
  fields?: FieldMessages;
  /** A failure that belongs to none of the fields on screen. */
  failure?: string;
}

/** Runs one call to the server at a time, and keeps its refusal. */
export function useRequest(
  ...shownFields: string[]
): RequestState & { attempt(request: () => Promise<void>): void } {
  const [state, setState] = useState<RequestState>({});
  const isRunning = useRef(false);

  function refusalOf(cause: unknown): RequestState {
    const fields = refusedFields(cause);
    return shownFields.some((name) => fields?.[name]) ? { fields } : { failure: messageOf(cause) };
  }

  function attempt(request: () => Promise<void>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true });
    void request()
      .then(() => ({}), refusalOf)
      .then((outcome) => {
        isRunning.current = false;
        setState(outcome);
      });
  }

  return { ...state, attempt };
}
