export * from './appointments';
export * from './clearDays';
export * from './describe';
export * from './headline';
export * from './looks';
export * from './search';
export * from './timeline';
export * from './typed';
