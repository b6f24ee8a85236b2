export * from './csv';
export type { Figure } from './figures';
export * from './html';
export * from './model';
export { A4_PAGE } from './paper';
export { checkSummaryChoice, SUMMARY_SECTIONS, type SummaryRequest, type SummarySection } from './request';
