import { useMemo, type ReactElement, type ReactNode } from 'react';
import { TextScaleContext, useTextScale } from '@/hooks/textScale';

const MOST_SCALE = 1.5;

/** For what never scrolls away. At full size, a footer and a strip would leave a small phone no room for the page. */
export function PinnedText({ children }: { children: ReactNode }): ReactElement {
  const outer = useTextScale();
  const inner = useMemo(() => (outer.isCrowded ? { ...outer, mostScale: MOST_SCALE } : outer), [outer]);
  return <TextScaleContext value={inner}>{children}</TextScaleContext>;
}
