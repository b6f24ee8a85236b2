export { merge } from './merge';
export { differingParts, toParts, withParts } from './parts';
export { revise, toRevision } from './revision';
export { sameFields } from './sameFields';
export type * from './types';
