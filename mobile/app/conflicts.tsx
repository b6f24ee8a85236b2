export { ConflictsScreen as default } from '@/components/conflicts/ConflictsScreen';
