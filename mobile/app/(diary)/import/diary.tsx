export { ImportDiaryScreen as default } from '@/components/import/diary/ImportDiaryScreen';
