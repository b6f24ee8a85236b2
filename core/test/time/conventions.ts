export const BRITISH = { hour12: false, monthFirst: false, firstWeekday: 1 };
export const AMERICAN = { hour12: true, monthFirst: true, firstWeekday: 7 };
