import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { PagedRows } from '@/components/common/PagedRows';
import { Row, type RowProps } from '@/components/common/Row';

interface LeftOutCardProps<Item> {
  title: string;
  items: Item[];
  describe: (item: Item) => Pick<RowProps, 'title' | 'detail'>;
}

export function LeftOutCard<Item>({ title, items, describe }: LeftOutCardProps<Item>): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Card title={title}>
      <PagedRows rows={items} firstPage={5}>
        {(shown) => shown.map((item, at) => <Row key={at} bare {...describe(item)} />)}
      </PagedRows>
    </Card>
  );
}
