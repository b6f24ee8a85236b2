export { ImportCountsScreen as default } from '@/components/import/counts/ImportCountsScreen';
