export * from './csv';
export * from './html';
export type { Figure, SummaryBlock, SummaryTable } from './layout/part';
export * from './model';
export { LAST_COUNTS } from './parts/counts';
export { PAPERS, type Paper } from './paper';
export {
  checkSummaryChoice,
  SUMMARY_SECTIONS,
  type SummaryOptions,
  type SummaryRequest,
  type SummarySection,
} from './request';
