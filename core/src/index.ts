export * from './api';
export * from './dosing';
export * from './medications';
export * from './records';
export * from './time';
