export const MOTION_MS = 200;

/** How far a menu's row rises as it appears, and how much later than the row above. */
export const RISE = { distance: 24, stepMs: 14 };
