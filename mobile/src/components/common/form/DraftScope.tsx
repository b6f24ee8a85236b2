import { useRoute } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { Component, useState, type ReactElement, type ReactNode } from 'react';
import { OpenDraft } from '@/stores/drafts';
import { logFailure } from '@/stores/failures';
import { DraftContext } from './useDraft';

/** `day` only helps to find a record, `to` moves with today, and the router's own begin with `__`. */
const NOT_THE_SUBJECT = /^(day$|to$|__)/;

interface BoundaryProps {
  /** Absent, an error is passed on to the router. */
  onError?: (error: unknown) => void;
  children: ReactNode;
}

class Boundary extends Component<BoundaryProps, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError?.(error);
  }

  override render(): ReactNode {
    if (!('error' in this.state)) return this.props.children;
    if (!this.props.onError) throw this.state.error;
    return null;
  }
}

function SubjectScope({ subject, children }: { subject: string; children: ReactNode }): ReactElement {
  const [{ draft, openings }, setOpen] = useState(() => ({ draft: new OpenDraft(subject), openings: 0 }));

  function startAfresh(): void {
    draft.discard();
    setOpen({ draft: new OpenDraft(subject), openings: openings + 1 });
  }

  // A draft that cannot be drawn would otherwise keep its form shut for good.
  function dropDamaged(error: unknown): void {
    logFailure('Restoring a draft', error);
    startAfresh();
  }

  return (
    <Boundary key={openings} onError={draft.restored && dropDamaged}>
      <DraftContext value={{ draft, startAfresh }}>{children}</DraftContext>
    </Boundary>
  );
}

/** Gives the form inside it a draft, which belongs to the route and to the record, plan or dose that its link names. */
export function DraftScope({ children }: { children: ReactNode }): ReactElement {
  const named = Object.entries(useLocalSearchParams())
    .filter(([name]) => !NOT_THE_SUBJECT.test(name))
    .map(([name, value]) => `${name}=${String(value)}`);
  const subject = [useRoute().name, ...named.sort()].join('/');
  return (
    <SubjectScope key={subject} subject={subject}>
      {children}
    </SubjectScope>
  );
}
