export * from './csv';
export type { Figure } from './figures';
export * from './html';
export * from './model';
export { PAPERS, type Paper } from './paper';
export {
  checkSummaryChoice,
  SUMMARY_SECTIONS,
  type SummaryOptions,
  type SummaryRequest,
  type SummarySection,
} from './request';
