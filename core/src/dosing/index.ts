export * from './amounts';
export * from './counts';
export * from './dueDoses';
export * from './logs';
export * from './periods';
export * from './steps';
export * from './types';
export * from './wording';
