export { NotSyncedScreen as default } from '@/components/today/NotSyncedScreen';
