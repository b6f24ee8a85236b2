import { startTransition, useEffect, useState } from 'react';
import { whenIdle } from '../services/idle';

/** Runs `prepare` once the device is idle, and is true from then on. What that draws gives way to a touch. */
export function useWhenIdle(prepare: (() => unknown) | undefined): boolean {
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => {
    if (!prepare) return;
    let isWanted = true;
    void whenIdle().then(async () => {
      if (!isWanted) return;
      await prepare();
      if (isWanted) startTransition(() => setIsPrepared(true));
    });
    return () => {
      isWanted = false;
    };
  }, [prepare]);
  return isPrepared;
}
