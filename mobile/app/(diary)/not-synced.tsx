export { NotSyncedScreen as default } from '@/components/sync/NotSyncedScreen';
