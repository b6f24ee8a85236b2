export * from './types';
export { MOST_FILE_BYTES } from './files/limits';
export * from './readCounts';
