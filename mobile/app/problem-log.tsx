export { ProblemLogScreen as default } from '@/components/settings/ProblemLogScreen';
