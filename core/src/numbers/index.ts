export * from './count';
export * from './number';
export * from './units';
