export * from './appointments';
export * from './clearDays';
export * from './describe';
export * from './looks';
export * from './timeline';
export * from './typed';
