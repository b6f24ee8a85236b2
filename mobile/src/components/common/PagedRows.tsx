import { formatThousands } from '@symptom-diary/core/trends';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';

interface PagedRowsProps<Row> {
  rows: Row[];
  firstPage: number;
  children: (shown: Row[]) => ReactNode;
}

const LATER_PAGES = 50;

/** Draws a long list a page at a time, so that years of rows never hold up the screen. */
export function PagedRows<Row>({ rows, firstPage, children }: PagedRowsProps<Row>): ReactElement {
  const [shown, setShown] = useState(firstPage);
  return (
    <>
      {children(rows.slice(0, shown))}
      {rows.length > shown && (
        <Button
          compact
          variant="plain"
          label={`Show more (${formatThousands(rows.length - shown)} left)`}
          onPress={() => setShown(shown + LATER_PAGES)}
        />
      )}
    </>
  );
}
