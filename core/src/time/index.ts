export * from './ages';
export * from './conventions';
export * from './days';
export * from './instants';
export * from './partialDates';
export * from './wording';
