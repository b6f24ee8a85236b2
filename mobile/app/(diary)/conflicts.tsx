export { ConflictsScreen as default } from '@/components/sync/ConflictsScreen';
