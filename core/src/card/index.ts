export * from './html';
export * from './model';
export type { PhoneNumber } from './phones';
export type { CardFact, MedicalCard } from './types';
