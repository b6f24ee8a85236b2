export { merge } from './merge';
export { revise, toRevision } from './revision';
export { sameFields } from './sameFields';
export type * from './types';
