export * from './describe';
export * from './timeline';
export * from './typed';
