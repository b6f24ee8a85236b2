import { formatCount } from '@symptom-diary/core/trends';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';

interface PagedRowsProps {
  rows: string[][];
  firstPage: number;
  children: (shown: string[][]) => ReactNode;
}

const LATER_PAGES = 50;

/** Draws a long table a page at a time, so that years of rows never hold up the screen. */
export function PagedRows({ rows, firstPage, children }: PagedRowsProps): ReactElement {
  const [shown, setShown] = useState(firstPage);
  return (
    <>
      {children(rows.slice(0, shown))}
      {rows.length > shown && (
        <Button
          compact
          variant="plain"
          label={`Show more (${formatCount(rows.length - shown)} left)`}
          onPress={() => setShown(shown + LATER_PAGES)}
        />
      )}
    </>
  );
}
