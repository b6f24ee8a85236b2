export * from './appointments';
export * from './describe';
export * from './looks';
export * from './timeline';
export * from './typed';
