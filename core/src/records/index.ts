export * from './check';
export * from './choices';
export * from './counts';
export * from './diagnosis';
export * as field from './fields';
export * from './table';
// By name, because `export *` would build every schema as soon as anything here is used.
export { shareExportSchema } from './entries';
export { profileSchema, type Contact, type EmailChange, type Profile, type ProfileFields } from './profile';
export { planSchema, sharesRhythm } from './treatmentRules';
export { MOST_TIMES } from './treatments';
export type * from './treatments';
