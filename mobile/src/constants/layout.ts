export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { field: 10, row: 12, card: 16, dialog: 20, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Keeps the app a readable column on a tablet or in a desktop browser. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
