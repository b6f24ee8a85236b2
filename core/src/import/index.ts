export * from './types';
export { MOST_FILE_BYTES } from './files/limits';
export * from './readCounts';
export {
  daysOfCounts,
  importedRecords,
  pastImports,
  planCounts,
  type CountsPlan,
  type PastImport,
} from './countRecords';
export { MOST_EXPORT_BYTES, readDiaryFile, type DiaryFile, type FileRecord } from './diaryFile';
export { filledProfile, importOver, planDiaryImport, type DiaryPlan, type RecordOutcome } from './diaryPlan';
