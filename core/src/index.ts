export * from './api';
export * from './dosing';
export * from './export';
export * from './medications';
export * from './records';
export * from './summary';
export * from './time';
export * from './trends';
