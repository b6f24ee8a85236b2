export const MOTION_MS = 200;
