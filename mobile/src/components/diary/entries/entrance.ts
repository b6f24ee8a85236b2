import { RiseIn, type Entrance } from './RiseIn';

/** Reanimated is large. A module runs on first use, so it stays off the launch path until this is called. */
export async function loadEntrance(): Promise<Entrance> {
  return RiseIn;
}
