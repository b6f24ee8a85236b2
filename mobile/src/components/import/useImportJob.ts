import { UnreadableFileError } from '@symptom-diary/core/import';
import { useEffect, useRef, useState } from 'react';
import { messageOf } from '@/components/common/toast';
import { files } from '@/services/files';
import { whenIdle } from '@/services/idle';
import { logFailure } from '@/stores/failures';

export interface Source {
  name: string;
  bytes: Uint8Array;
}

export interface ImportStatus {
  /** Present while a step runs. `share` goes from 0 to 1. */
  progress?: { step: string; share: number };
  failure?: string;
}

/** Lets the screen draw the share done. It rejects once the screen has gone, as it does at sign-out. */
export type ReportProgress = (share: number) => Promise<void>;

interface ImportJob extends ImportStatus {
  run: (step: string, work: (report: ReportProgress) => Promise<void>) => Promise<void>;
  /** Undefined if the user cancels or the file is refused. */
  pickFile: (mostBytes: number) => Promise<Source | undefined>;
  dismissFailure: () => void;
}

function formatMegabytes(bytes: number): string {
  return `${Math.round(bytes / 1_000_000)} MB`;
}

/** Runs one step of an import at a time, with its progress and its failure. */
export function useImportJob(): ImportJob {
  const [status, setStatus] = useState<ImportStatus>({});
  const running = useRef(false);
  const onScreen = useRef(true);

  useEffect(() => {
    onScreen.current = true;
    return () => {
      onScreen.current = false;
    };
  }, []);

  const run: ImportJob['run'] = async (step, work) => {
    if (running.current) return;
    running.current = true;
    const report: ReportProgress = async (share) => {
      setStatus({ progress: { step, share } });
      await whenIdle();
      if (!onScreen.current) throw new Error('The screen was closed.');
    };
    try {
      await report(0);
      await work(report);
      setStatus({});
    } catch (error) {
      if (onScreen.current && !(error instanceof UnreadableFileError)) logFailure('Importing', error);
      setStatus({ failure: messageOf(error) });
    } finally {
      running.current = false;
    }
  };

  const pickFile: ImportJob['pickFile'] = async (mostBytes) => {
    try {
      const file = await files.pick(mostBytes);
      if (file?.bytes) return { name: file.name, bytes: file.bytes };
      if (file)
        setStatus({ failure: `${file.name} is too large. The limit is ${formatMegabytes(mostBytes)}.` });
    } catch (error) {
      logFailure('Choosing a file', error);
      setStatus({ failure: 'The file could not be opened. If it is stored online, download it first.' });
    }
    return undefined;
  };

  return { ...status, run, pickFile, dismissFailure: () => setStatus(({ progress }) => ({ progress })) };
}
