import { useEffect, useRef, useState } from 'react';
import { messageOf } from '@/components/common/toast';
import type { DeliverFiles } from '@/services/files/types';
import { whenIdle } from '@/services/idle';
import { logFailure } from '@/stores/failures';

/** Shows a step and lets the screen draw it. It rejects once the screen has gone, as it does at sign-out. */
export type BeginStep = (words: string) => Promise<void>;

interface ExportJobState<Job> {
  job?: Job;
  step?: string;
  failure?: string;
}

interface ExportJobControl<Job> extends ExportJobState<Job> {
  /** Resolves true once the files are made and the system has been asked to take them. */
  run: (job: Job, prepare: (beginStep: BeginStep) => Promise<DeliverFiles>) => Promise<boolean>;
}

/** Runs one export at a time, with its progress and its failure. */
export function useExportJob<Job extends string>(): ExportJobControl<Job> {
  const [state, setState] = useState<ExportJobState<Job>>({});
  const running = useRef(false);
  const onScreen = useRef(true);

  useEffect(() => {
    onScreen.current = true;
    return () => {
      onScreen.current = false;
    };
  }, []);

  const run: ExportJobControl<Job>['run'] = async (job, prepare) => {
    if (running.current) return false;
    running.current = true;
    const assertOnScreen = (): void => {
      if (!onScreen.current) throw new Error('The screen was closed.');
    };
    try {
      const deliver = await prepare(async (step) => {
        setState({ job, step });
        await whenIdle();
        assertOnScreen();
      });
      assertOnScreen();
      setState({});
      deliver().catch((error) => {
        logFailure('Opening a file', error);
        setState({ failure: `The file could not be opened. ${messageOf(error)}` });
      });
      return true;
    } catch (error) {
      if (onScreen.current) logFailure('Making a file', error);
      setState({ failure: `The file could not be made. ${messageOf(error)}` });
      return false;
    } finally {
      running.current = false;
    }
  };

  return { ...state, run };
}
