import { useActivity } from '../stores/activity';
import { usePreferences } from '../stores/preferences';

/** True while this phone is switched on as a source and its last read found steps. */
export function useActivityConnected(): boolean {
  const isSwitchedOn = usePreferences(({ activityConnected }) => activityConnected);
  const isWorking = useActivity(({ connecting, problem }) => !connecting && !problem);
  return isSwitchedOn && isWorking;
}
