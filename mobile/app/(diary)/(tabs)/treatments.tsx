export { TreatmentsScreen as default } from '@/components/treatments/TreatmentsScreen';
