import type { FieldsOf } from '@symptom-diary/core/records';
import {
  buildSummary,
  summaryCsv,
  summaryHtml,
  summaryNames,
  type SummaryRequest,
} from '@symptom-diary/core/summary';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Inline } from '@/components/common/Stack';
import { showFailure } from '@/components/common/toast';
import { ExportJobStatus } from './ExportJobStatus';
import { useExportJob } from './useExportJob';
import type { PulledForExport } from '@/hooks/sync';
import { files } from '@/services/files';
import type { OutgoingFile } from '@/services/files/types';
import { saveRecord } from '@/stores/diary';

type PulledRequest = SummaryRequest & PulledForExport;
type Way = 'pdf' | 'csv' | 'email';

interface ShareActionsProps {
  /** Absent while the choice is refused. */
  choice?: FieldsOf<'exports'>;
  readRequest: () => Promise<PulledRequest>;
}

function fileOf(request: PulledRequest, format: 'pdf' | 'csv'): OutgoingFile {
  const text =
    format === 'pdf'
      ? summaryHtml(buildSummary(request))
      : summaryCsv({ ...request, caveat: request.standardCaveat });
  return { name: summaryNames(request.range).fileName, format, text };
}

export function ShareActions({ choice, readRequest }: ShareActionsProps): ReactElement {
  const { job, run, ...status } = useExportJob<Way>();
  const [canEmail, setCanEmail] = useState(false);

  useEffect(() => {
    void files.canEmail().then(setCanEmail);
  }, []);

  async function share(way: Way): Promise<void> {
    const isDelivered = await run(way, async (beginStep) => {
      await beginStep('Checking for newer entries…');
      const request = await readRequest();
      await beginStep('Making the summary…');
      if (way !== 'email') return files.prepareShare(fileOf(request, way));
      return files.prepareEmail(summaryNames(request.range).subject, [
        fileOf(request, 'pdf'),
        fileOf(request, 'csv'),
      ]);
    });
    if (isDelivered && choice) await saveRecord('exports', choice).catch(showFailure);
  }

  const button = (way: Way, label: string, fullName: string): ReactElement => (
    <Button
      variant={way === 'pdf' ? 'primary' : 'secondary'}
      label={label}
      aria-label={fullName}
      busy={job === way}
      disabled={!choice}
      onPress={() => void share(way)}
      style={way === 'pdf' ? styles.main : styles.other}
    />
  );
  const pdfLabel = files.hasShareSheet ? 'Share PDF' : 'Print or save PDF';
  return (
    <>
      <ExportJobStatus {...status} />
      <Inline>
        {button('pdf', pdfLabel, pdfLabel)}
        {button('csv', 'CSV', files.hasShareSheet ? 'Share CSV' : 'Download CSV')}
        {canEmail && button('email', 'Email', 'Email PDF and CSV')}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 3 }, other: { flexGrow: 1 } });
