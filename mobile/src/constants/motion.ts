export const MOTION_MS = { quick: 150, steady: 220 } as const;
