import type { Entrance } from './RiseIn';

/** Reanimated is large, so a browser gets it as a script of its own. */
export async function loadEntrance(): Promise<Entrance> {
  return (await import('./RiseIn')).RiseIn;
}
