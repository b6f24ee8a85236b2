export * from './list';
export * from './search';
