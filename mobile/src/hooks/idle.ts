import { startTransition, useEffect, useState } from 'react';
import { whenIdle } from '../services/idle';

/**
 * Runs `prepare` once the device is idle, and gives its result, which is undefined until then. What that causes to be
 * drawn gives way to a touch.
 */
export function useWhenIdle<T>(prepare: (() => T | Promise<T>) | undefined): T | undefined {
  const [prepared, setPrepared] = useState<T>();
  useEffect(() => {
    if (!prepare) return;
    let isWanted = true;
    void whenIdle().then(async () => {
      if (!isWanted) return;
      const result = await prepare();
      if (isWanted) startTransition(() => setPrepared(() => result));
    });
    return () => {
      isWanted = false;
    };
  }, [prepare]);
  return prepared;
}
