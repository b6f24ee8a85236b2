import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { readNotices } from '@/services/notices';
import type { LicenceNotice } from '@/services/notices/types';
import { logFailure } from '@/stores/failures';

export function LibraryNotices(): ReactElement | ReactElement[] {
  const [notices, setNotices] = useState<LicenceNotice[] | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (notices !== 'loading') return;
    readNotices().then(setNotices, (error) => {
      logFailure('Reading the licence notices', error);
      setNotices('failed');
    });
  }, [notices]);

  if (notices === 'loading') return <Skeleton rows={3} />;
  if (notices === 'failed') {
    return (
      <Notice tone="danger" message="The libraries’ licences could not be opened.">
        <Button compact variant="secondary" label="Try again" onPress={() => setNotices('loading')} />
      </Notice>
    );
  }
  return notices.map(({ licence, holders, terms }, index) => (
    <Card key={index} title={`Libraries under ${licence}`}>
      {holders.map(({ libraries, copyright }) => (
        <Text key={copyright} variant="detail">
          {libraries.join(', ')}
          {!!copyright && <Text variant="detail" tone="quiet">{`\n${copyright}`}</Text>}
        </Text>
      ))}
      <Text variant="detail" tone="quiet">
        {terms}
      </Text>
    </Card>
  ));
}
