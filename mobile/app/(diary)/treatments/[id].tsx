export { PlanScreen as default } from '@/components/treatments/page/PlanScreen';
