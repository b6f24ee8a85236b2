import type { DayRange } from '@symptom-diary/core/time';
import { rangeOfSpan, rangeSince, stepsBackTo, type Span } from '@symptom-diary/core/trends';
import { useMemo, useState } from 'react';
import { useToday } from '@/hooks/clock';
import { useFirstDay, useReadEarlierYears } from '@/hooks/trends';

type TrendSpan = Span | 'all';

export interface TrendRange {
  span: TrendSpan;
  /** Undefined while All waits for the diary's first day. */
  range: DayRange | undefined;
  stepsBack: number;
  hasEarlier: boolean;
  setSpan: (span: TrendSpan) => void;
  setStepsBack: (steps: number) => void;
}

export function useTrendRange(): TrendRange {
  const today = useToday();
  const firstDay = useFirstDay();
  useReadEarlierYears(today);
  const [span, setSpan] = useState<TrendSpan>('threeMonths');
  const [stepsBack, setStepsBack] = useState(0);
  // Apart, so that learning the first day redraws no other span.
  const since = span === 'all' ? firstDay : undefined;
  const range = useMemo(() => {
    if (span !== 'all') return rangeOfSpan(span, today, stepsBack);
    return since === undefined ? undefined : rangeSince(since, today);
  }, [span, today, stepsBack, since]);
  return {
    span,
    range,
    stepsBack,
    hasEarlier: !!range && !!firstDay && firstDay < range.from,
    setStepsBack,
    setSpan: (next) => {
      // Someone who has stepped back to a relapse and zooms in or out stays there.
      setStepsBack(next === 'all' || !range ? 0 : stepsBackTo(range.to, next, today));
      setSpan(next);
    },
  };
}
