export { HistoryScreen as default } from '@/components/settings/HistoryScreen';
