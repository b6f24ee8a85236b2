export * from './compare';
export * from './notes';
