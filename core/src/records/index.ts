export * from './check';
export * from './choices';
export * from './entries';
export * as field from './fields';
export * from './profile';
export * from './table';
export * from './treatments';
